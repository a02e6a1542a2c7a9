import Timer from 'lucide-react-native/icons/timer';

import { Notice } from '@/components/ui/Notice';
import type { Workout } from '@/domain/catalog/schema';
import { getLoggedMinutes, type PlayerSession } from '@/domain/player/session';
import { useSessionControls } from '@/hooks/useWorkoutSession';
import { t } from '@/locales';

interface UnfinishedWorkoutNoticeProps {
  session: PlayerSession;
  workout: Workout;
  onResume?: () => void;
}

export function UnfinishedWorkoutNotice({ session, workout, onResume }: UnfinishedWorkoutNoticeProps) {
  const controls = useSessionControls();
  const minutes = getLoggedMinutes(session, workout);
  if (minutes === 0 && !onResume) return null;

  return (
    <Notice
      icon={Timer}
      accent="primary"
      title={t('player.unfinishedTitle', { title: workout.title })}
      message={t('player.unfinishedMessage', { count: minutes })}
      actions={[
        ...(onResume ? [{ label: t('today.resume'), onPress: onResume }] : []),
        ...(minutes > 0
          ? [{ label: t('player.saveMinutes', { minutes }), onPress: () => controls.save(session, workout) }]
          : []),
        { label: t('player.discardUnfinished'), onPress: controls.discard },
      ]}
    />
  );
}
