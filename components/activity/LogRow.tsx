import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';

import { IconSquare } from '@/components/ui/display/Icon';
import { ListRow } from '@/components/ui/layout/List';
import type { WorkoutLog } from '@/domain/activity/types';
import type { Day } from '@/domain/member/types';
import { useDisplayTitle } from '@/hooks/member/useDisplayTitle';
import { t } from '@/locales';
import { formatDate, formatMinutes, joinDetails } from '@/locales/format';

import { LogSheet } from './LogSheet';

const ORIGIN_ICONS = { player: Dumbbell, tick: Dumbbell, manual: Footprints, import: Watch };

interface LogRowProps {
  day: Day;
  log: WorkoutLog;
  hasDate?: boolean;
  isReadOnly?: boolean;
}

export function LogRow({ day, log, hasDate, isReadOnly }: LogRowProps) {
  const [isEditing, setIsEditing] = useState(false);
  const title = useDisplayTitle(log);
  const subtitle = joinDetails(
    hasDate && formatDate(day.date, 'medium'),
    formatMinutes(log.minutes),
    log.effort !== null && t('activity.effort', { effort: log.effort }),
    log.source === 'watch' && t('activity.fromWatch'),
    log.pendingMatch && t('activity.possibleDuplicate'),
    log.mergedRecordIds.length > 0 && t('activity.mergedWithWatch'),
  );
  return (
    <>
      <ListRow
        leading={<IconSquare icon={ORIGIN_ICONS[log.origin]} accent="primary" />}
        title={title}
        subtitle={subtitle}
        onPress={isReadOnly ? undefined : () => setIsEditing(true)}
      />
      {isEditing && <LogSheet day={day} log={{ ...log, title }} onClose={() => setIsEditing(false)} />}
    </>
  );
}
