import Undo2 from 'lucide-react-native/icons/undo-2';

import { Notice } from '@/components/ui/feedback/Notice';
import { findLatestMissedWorkout } from '@/domain/schedule/alternatives';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

export function MissedWorkoutNotice() {
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const missed = useMember(({ member, catalog }) => findLatestMissedWorkout(member, today, catalog));
  if (!missed) return null;
  const { day, item } = missed;
  return (
    <Notice
      icon={Undo2}
      accent="primary"
      title={t('program.missedTitle')}
      message={t('program.missedMessage', { title: item.title, date: formatDate(day.date, 'long') })}
      actions={[
        {
          label: t('program.doToday'),
          onPress: () => dispatch({ type: 'moveWorkout', date: day.date, itemId: item.id, toDate: today }),
        },
      ]}
    />
  );
}
