import { View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { Button, type ButtonProps } from '../controls/Button';
import { Icon, type IconComponent } from '../display/Icon';
import { Text } from '../display/Text';
import { useColors } from '../display/Theme';

interface NoticeProps {
  icon: IconComponent;
  accent: Accent;
  title?: string;
  message: string;
  /** Announces the notice to screen readers when it appears. */
  isAlert?: boolean;
  /** The first is emphasised. */
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
}

export function Notice({ icon, accent, title, message, isAlert, actions = [] }: NoticeProps) {
  const colors = useColors();
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className="gap-3 rounded-2xl p-4"
      style={{ backgroundColor: colors[`${accent}Tint`] }}
    >
      <View className="flex-row gap-3">
        <Icon icon={icon} color={accent} />
        <View className="flex-1 gap-0.5">
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant="small">{message}</Text>
        </View>
      </View>

      {actions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="compact"
              variant={index === 0 ? 'neutral' : 'plain'}
              className="shrink grow"
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}
