import { View } from 'react-native';

import { Text } from '../display/Text';

export function PageIntro({ title, message }: { title: string; message?: string }) {
  return (
    <View className="gap-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {message ? <Text color="muted">{message}</Text> : null}
    </View>
  );
}
