import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../display/Text';

export interface SectionProps {
  title: string;
  /** Drawn between the title and the action. */
  accessory?: ReactNode;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
  children: ReactNode;
}

export function Section({ title, accessory, action, children }: SectionProps) {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="subheading" className="shrink">
          {title}
        </Text>
        {accessory}
        {action && <Button variant="plain" size="compact" className="-my-2.5 -mr-3 shrink" {...action} />}
      </View>
      {children}
    </View>
  );
}
