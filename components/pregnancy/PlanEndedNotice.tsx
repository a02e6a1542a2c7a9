import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { Notice } from '@/components/ui/feedback/Notice';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { StageControls } from './StageControls';

/** The end of a pregnancy or gentle plan. It has no celebration, since the app cannot know what has happened. */
export function PlanEndedNotice() {
  const programId = useMember(({ summary }) => summary.enrollment.programId);
  const dispatch = useMember((state) => state.dispatch);
  return (
    <>
      <Notice
        icon={CalendarDays}
        accent="calm"
        title={t('pregnancy.ended.title')}
        message={t('pregnancy.ended.message')}
        actions={[
          {
            label: t('pregnancy.ended.carryOn'),
            onPress: () => dispatch({ type: 'startProgram', programId }),
          },
        ]}
      />
      <StageControls />
    </>
  );
}
