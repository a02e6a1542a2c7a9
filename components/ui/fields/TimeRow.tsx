import { View } from 'react-native';

import { TimeField, type TimeFieldProps } from './TimeField';
import { Text } from '../display/Text';

/** The field wraps below the label where both do not fit on one line. */
export function TimeRow(props: TimeFieldProps) {
  return (
    <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-2 py-1.5 pl-4 pr-2">
      <Text variant="strong" className="shrink py-1.5">
        {props.label}
      </Text>
      <TimeField {...props} />
    </View>
  );
}
