import { View } from 'react-native';

import type { Accent } from '@/constants/colors';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { useColors } from './Theme';

export function Tag({ label, icon, accent }: { label: string; icon?: IconComponent; accent?: Accent }) {
  const colors = useColors();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-xl px-2.5 py-1"
      style={{ backgroundColor: accent ? colors[`${accent}Tint`] : colors.surface }}
    >
      {icon && <Icon icon={icon} color={accent ?? 'muted'} size={13} />}
      <Text variant="tag" color={accent ?? 'muted'} className="shrink">
        {label}
      </Text>
    </View>
  );
}
