import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { useState } from 'react';

import { IconSquare } from '@/components/ui/display/Icon';
import { Tag } from '@/components/ui/display/Tag';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { listEditablePeriods } from '@/domain/periods/periods';
import type { Period } from '@/domain/periods/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { PERIOD_ICONS } from './periodIcons';
import { PeriodSheet } from './PeriodSheet';
import { describePeriodDates } from './periodText';

/** Her running and coming periods, and the row that adds one. */
export function PeriodList() {
  const today = useMember((state) => state.today);
  const actor = useMember((state) => state.actor);
  const periods = useMember(({ summary }) => listEditablePeriods(summary, today));
  const [sheet, setSheet] = useState<{ period?: Period }>();

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<IconSquare icon={CalendarHeart} accent="calm" />}
          title={t(`periods.${actor}.adjust`)}
          subtitle={t('periods.adjustHelp')}
          onPress={() => setSheet({})}
        />
        {periods.map((period) => (
          <ListRow
            key={period.id}
            leading={<IconSquare icon={PERIOD_ICONS[period.kind]} accent="calm" />}
            title={t(`periods.kinds.${period.kind}`)}
            subtitle={describePeriodDates(period, today)}
            onPress={() => setSheet({ period })}
          >
            {period.isByCoach && <Tag accent="calm" label={t(`periods.${actor}.setByCoach`)} />}
          </ListRow>
        ))}
      </ListGroup>
      {sheet && <PeriodSheet period={sheet.period} onClose={() => setSheet(undefined)} />}
    </>
  );
}
