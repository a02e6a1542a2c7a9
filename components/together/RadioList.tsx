import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { CheckMark } from '@/components/ui/display/CheckMark';
import { ListGroup } from '@/components/ui/layout/List';

interface RadioListProps<Option> {
  label: string;
  options: Option[];
  selectedId: string | undefined;
  onSelect: (id: string) => void;
  /** Returns a list row without an `onPress` of its own. */
  renderRow: (option: Option) => ReactNode;
}

export function RadioList<Option extends { id: string }>({
  label,
  options,
  selectedId,
  onSelect,
  renderRow,
}: RadioListProps<Option>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <Pressable
            key={option.id}
            role="radio"
            aria-checked={option.id === selectedId}
            onPress={() => onSelect(option.id)}
            className="flex-row items-center pr-4 active:opacity-60"
          >
            <View className="flex-1">{renderRow(option)}</View>
            <CheckMark isChecked={option.id === selectedId} accent="primary" size={24} />
          </Pressable>
        ))}
      </ListGroup>
    </View>
  );
}
