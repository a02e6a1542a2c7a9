import { router } from 'expo-router';

import { IconSquare, type IconComponent } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { Accent } from '@/constants/colors';
import type { DateKey } from '@/domain/dates';
import type { ScheduleItem } from '@/domain/member/types';

import { ItemTick } from './ItemTick';

interface TickableRowProps {
  date: DateKey;
  item: ScheduleItem;
  icon: IconComponent;
  accent: Accent;
  subtitle?: string;
  note?: string;
  /** The route that the row opens. */
  path: string;
}

export function TickableRow({ date, item, icon, accent, subtitle, note, path }: TickableRowProps) {
  return (
    <ListRow
      leading={<IconSquare icon={icon} accent={accent} />}
      title={item.title}
      subtitle={subtitle}
      trailing={<ItemTick date={date} item={item} />}
      onPress={() => router.push(path)}
    >
      {note ? (
        <Text variant="small" color={accent}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}
