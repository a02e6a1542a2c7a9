import { THEME_ICONS } from '@/components/meditation/themeIcons';
import type { DateKey } from '@/domain/dates';
import type { ScheduleItem } from '@/domain/member/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { TickableRow } from './TickableRow';

export interface ItemProps {
  date: DateKey;
  item: ScheduleItem;
}

export function MeditationRow({ date, item }: ItemProps) {
  const meditation = useMember(({ catalog }) => catalog.meditations.find(item.refId));
  return (
    <TickableRow
      date={date}
      item={item}
      icon={THEME_ICONS[meditation?.theme ?? 'calm']}
      accent="calm"
      subtitle={
        meditation && joinDetails(t(`terms.theme.${meditation.theme}`), formatMinutes(meditation.minutes))
      }
      path={`/meditations/${item.refId}`}
    />
  );
}
