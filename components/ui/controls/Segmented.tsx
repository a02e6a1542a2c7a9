import { clsx } from 'clsx';
import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Text } from '../display/Text';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: SegmentedProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-2xl bg-surface p-0.5">
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={clsx(
            'min-h-11 grow items-center justify-center rounded-[14px] border px-2 active:opacity-60',
            option === value ? 'border-border bg-card' : 'border-transparent',
          )}
        >
          <Text variant="label" color={option === value ? 'primary' : 'muted'}>
            {getLabel(option)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
