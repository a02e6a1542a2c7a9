import Watch from 'lucide-react-native/icons/watch';

import { Notice } from '@/components/ui/feedback/Notice';
import { findLatestPendingMatch, type PendingMatch } from '@/domain/activity/watchMatches';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';
import { formatTime } from '@/locales/timeFormat';

/** Asks whether a watch log and an app log are the same workout. */
export function WatchMatchNotice({ match }: { match: PendingMatch }) {
  const { date, recordStartedAt, watchLog, appLog } = match;
  const dispatch = useMember((state) => state.dispatch);
  const answerMatch = (isSame: boolean) =>
    dispatch({ type: 'answerWatchMatch', date, logId: appLog.id, recordId: watchLog.id, isSame });

  return (
    <Notice
      icon={Watch}
      accent="calm"
      title={t('activity.match.title')}
      message={t('activity.match.message', {
        watchTitle: watchLog.title,
        watchMinutes: watchLog.minutes,
        time: formatTime(recordStartedAt),
        date: formatDate(date, 'medium'),
        title: appLog.title,
        minutes: appLog.minutes,
      })}
      actions={[
        { label: t('activity.match.same'), onPress: () => answerMatch(true) },
        { label: t('activity.match.different'), onPress: () => answerMatch(false) },
      ]}
    />
  );
}

export function LatestWatchMatchNotice() {
  const match = useMember(({ member }) => findLatestPendingMatch(member));
  return match && <WatchMatchNotice key={`${match.appLog.id}/${match.watchLog.id}`} match={match} />;
}
