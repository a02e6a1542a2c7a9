import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { t } from '@/locales';

interface FilterBarProps {
  filterCount: number;
  isFavouritesOnly: boolean;
  onOpenFilters: () => void;
  onToggleFavourites: () => void;
}

export function FilterBar({
  filterCount,
  isFavouritesOnly,
  onOpenFilters,
  onToggleFavourites,
}: FilterBarProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        size="compact"
        variant={filterCount > 0 ? 'tinted' : 'neutral'}
        icon={SlidersHorizontal}
        label={filterCount > 0 ? t('library.filtersInUse', { filterCount }) : t('library.filters')}
        onPress={onOpenFilters}
      />
      <Chip label={t('library.favourites')} isSelected={isFavouritesOnly} onPress={onToggleFavourites} />
    </View>
  );
}
