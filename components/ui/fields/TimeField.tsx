import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { use } from 'react';
import { Platform } from 'react-native';

import { Button } from '../controls/Button';
import { ColorSchemeContext } from '../display/Theme';

export interface TimeFieldProps {
  label: string;
  /** `HH:mm` on the 24-hour clock. */
  value: string;
  onChange: (value: string) => void;
}

export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    mode: 'time' as const,
    value: parseISO(`2020-01-01T${value}`),
    onChange: (event: DateTimePickerEvent, time?: Date) => {
      if (event.type === 'set' && time) onChange(format(time, 'HH:mm'));
    },
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        label={value}
        accessibilityLabel={`${label}, ${value}`}
        variant="tinted"
        size="compact"
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant={colorScheme}
    />
  );
}
