import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { IconSquare, type IconComponent } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import { Text } from '@/components/ui/display/Text';
import type { Accent } from '@/constants/colors';
import type { Day, ScheduleItem } from '@/domain/member/types';

import { ItemTick } from './ItemTick';

interface RowContent {
  icon: IconComponent;
  accent: Accent;
  subtitle?: string;
  note?: string;
  /** The route that the row opens. */
  path: string;
}

// Memoised on plain values, so that a tick re-renders only the checkboxes.
const RowLink = memo(function RowLink({
  icon,
  accent,
  title,
  subtitle,
  note,
  path,
}: RowContent & { title: string }) {
  return (
    <ListRow
      leading={<IconSquare icon={icon} accent={accent} />}
      title={title}
      subtitle={subtitle}
      hasChevron={false}
      onPress={() => router.push(path)}
    >
      {note ? (
        <Text variant="small" color={accent}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
});

export function TickableRow({ day, item, ...content }: RowContent & { day: Day; item: ScheduleItem }) {
  return (
    <View className="flex-row items-center pr-2">
      <View className="flex-1">
        <RowLink title={item.title} {...content} />
      </View>
      <ItemTick day={day} item={item} />
    </View>
  );
}
