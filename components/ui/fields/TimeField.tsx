import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { use } from 'react';
import { Platform } from 'react-native';

import { formatTimeOfDay } from '@/locales/timeFormat';

import { Button } from '../controls/Button';
import { ColorSchemeContext } from '../display/Theme';

export interface TimeFieldProps {
  label: string;
  /** `HH:mm` on the 24-hour clock. */
  value: string;
  onChange: (value: string) => void;
}

function parseUtcTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function formatUtcTime(date: Date): string {
  return [date.getUTCHours(), date.getUTCMinutes()].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Both native pickers follow the device's 12- or 24-hour setting by default. */
export function TimeField({ label, value, onChange }: TimeFieldProps) {
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    mode: 'time' as const,
    // Hermes and the native picker can disagree on a local date's UTC offset, so neither uses the local zone.
    timeZoneName: 'UTC',
    value: parseUtcTime(value),
    onChange: (event: DateTimePickerEvent, time?: Date) => {
      if (event.type === 'set' && time) onChange(formatUtcTime(time));
    },
  };

  if (Platform.OS === 'android') {
    const timeText = formatTimeOfDay(value);
    return (
      <Button
        label={timeText}
        accessibilityLabel={`${label}, ${timeText}`}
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
