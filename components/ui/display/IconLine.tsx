import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export function IconLine({ icon, text }: { icon: IconComponent; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon icon={icon} color="done" />
      <Text variant="small" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
