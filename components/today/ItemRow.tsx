import { router } from 'expo-router';

import { THEME_ICONS } from '@/components/meditation/themeIcons';
import { IconSquare } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import type { ScheduleItem } from '@/domain/schedule/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { ItemTick } from './ItemTick';

export interface ItemProps {
  date: DateKey;
  item: ScheduleItem;
}

export function MeditationRow({ date, item }: ItemProps) {
  const meditation = useMember(({ catalog }) => catalog.meditations.find(item.refId));
  return (
    <ListRow
      leading={<IconSquare icon={THEME_ICONS[meditation?.theme ?? 'calm']} accent="calm" />}
      title={item.title}
      subtitle={
        meditation && joinDetails(t(`terms.theme.${meditation.theme}`), formatMinutes(meditation.minutes))
      }
      trailing={<ItemTick date={date} item={item} />}
      onPress={() => router.push(`/meditations/${item.refId}`)}
    />
  );
}
