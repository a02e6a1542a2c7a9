import { router } from 'expo-router';

import { ListGroup, ListRow } from '@/components/ui/layout/List';
import type { LogReference } from '@/domain/player/sessionLog';
import { countSets } from '@/domain/sets/moveSets';
import { findEditableSetLog } from '@/domain/sets/setLogEditing';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function showSets({ date, logId }: LogReference): void {
  router.push({ pathname: '/sets', params: { date, logId } });
}

/** Renders nothing for a log that cannot have sets. */
export function SetLogRow({ date, logId, onPress }: LogReference & { onPress: () => void }) {
  const setLog = useMember(({ member, catalog }) => findEditableSetLog(member, date, logId, catalog));
  if (!setLog) return null;
  return (
    <ListGroup>
      <ListRow
        title={t('sets.title')}
        value={t('sets.count', { count: countSets(setLog.moves) })}
        onPress={onPress}
      />
    </ListGroup>
  );
}
