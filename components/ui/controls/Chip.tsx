import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Pressable } from './Pressable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  role?: 'checkbox' | 'radio';
  onPress: () => void;
}

export function Chip({ label, isSelected, role = 'checkbox', onPress }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 active:opacity-60',
        isSelected ? 'border-primary bg-primaryTint' : 'border-border bg-card',
      )}
    >
      {isSelected && <Icon icon={Check} color="primary" size={14} strokeWidth={3} />}
      <Text variant="label" color={isSelected ? 'primary' : 'text'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly Value[];
  /** An array allows several choices; a single value or null allows one. */
  selection: Value[] | Value | null;
  getLabel: (option: Value) => string;
  onPress: (option: Value) => void;
}

export function ChipGroup<Value extends string | number>({
  label,
  isLabelHidden,
  options,
  selection,
  getLabel,
  onPress,
}: ChipGroupProps<Value>) {
  const isMultiple = Array.isArray(selection);
  return (
    <View className="max-w-full gap-2">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map((option) => (
          <Chip
            key={option}
            label={getLabel(option)}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isMultiple ? selection.includes(option) : selection === option}
            onPress={() => onPress(option)}
          />
        ))}
      </View>
    </View>
  );
}
