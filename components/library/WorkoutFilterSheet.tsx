import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { toggleValue } from '@/domain/collections';
import { listFilterOptions, WORKOUT_FILTER_NAMES, type WorkoutFilter } from '@/domain/library/workoutFilters';
import { t } from '@/locales';

interface WorkoutFilterSheetProps {
  filters: WorkoutFilter[];
  resultCount: number;
  onChange: (filters: WorkoutFilter[]) => void;
  onClose: () => void;
}

export function WorkoutFilterSheet({ filters, resultCount, onChange, onClose }: WorkoutFilterSheetProps) {
  return (
    <Sheet
      title={t('library.filters')}
      onClose={onClose}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="neutral"
            label={t('library.clear')}
            isDisabled={filters.length === 0}
            onPress={() => onChange([])}
          />
          <Button
            className="flex-1"
            label={t('library.showWorkouts', { count: resultCount })}
            onPress={onClose}
          />
        </View>
      }
    >
      <View className="gap-5">
        {WORKOUT_FILTER_NAMES.map((name) => (
          <ChipGroup
            key={name}
            label={t(`library.filterNames.${name}`)}
            options={listFilterOptions(name)}
            selection={filters}
            getLabel={(filter) => t(`terms.${filter}`)}
            onPress={(filter) => onChange(toggleValue(filters, filter))}
          />
        ))}
      </View>
    </Sheet>
  );
}
