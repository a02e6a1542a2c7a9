import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { describeTrainingDays, describeWeekdays } from '@/components/profile/trainingDaysText';
import { Notice } from '@/components/ui/feedback/Notice';
import { sortByStamp } from '@/domain/actions/stamp';
import { groupByKey } from '@/domain/collections';
import { getCoachThreadId } from '@/domain/community/threads';
import { STAFF_ID_FIELDS } from '@/domain/member/account';
import { getFirstName } from '@/domain/member/firstName';
import { pickDaysWithOwnMinutes } from '@/domain/member/routine';
import { listTrainingWeekdays } from '@/domain/member/trainingDays';
import { listUnseenStaffEdits } from '@/domain/staff/edits';
import type { StaffEdit, StaffEditField } from '@/domain/staff/types';
import { useMember } from '@/hooks/member/useMember';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

type FieldTexts = Record<StaffEditField, string>;

function useFieldTexts(): FieldTexts {
  const profile = useResolvedProfile();
  const program = useMember(({ summary, catalog }) => catalog.programs.find(summary.enrollment.programId));
  const hasWeekdayMinutes = Object.keys(pickDaysWithOwnMinutes(profile.trainingDays)).length > 0;
  return {
    level: t(`terms.level.${profile.level}`),
    minutesPerDay: String(profile.minutesPerDay),
    trainingDays: hasWeekdayMinutes
      ? describeTrainingDays(profile)
      : describeWeekdays(listTrainingWeekdays(profile.trainingDays)),
    program: program?.title ?? t('program.title'),
  };
}

/** One paragraph for each author, with a line for each of her edits. */
function describeEdits(edits: StaffEdit[], fieldTexts: FieldTexts): string {
  const editsByHeading = groupByKey(edits, ({ author }) =>
    t(`staffEdits.notice.author.${author.specialty}`, { name: author.displayName }),
  );
  const describeEdit = ({ field }: StaffEdit) =>
    t(`staffEdits.notice.fields.${field}`, { value: fieldTexts[field] });
  return [...editsByHeading]
    .map(([heading, authorEdits]) => [heading, ...authorEdits.map(describeEdit)].join('\n'))
    .join('\n\n');
}

export function StaffEditNotice() {
  const edits = useMember(({ summary }) => listUnseenStaffEdits(summary));
  const dispatch = useMember((state) => state.dispatch);
  const userId = useAuthStore(selectUserId);
  const account = useMemberStore((view) => view.account);
  const fieldTexts = useFieldTexts();
  const latestEdit = sortByStamp(edits).at(-1);
  if (!latestEdit) return null;

  const { author, stamp } = latestEdit;
  const isAuthorAssigned = account?.[STAFF_ID_FIELDS[author.specialty]] === author.id;
  const dismissAction = {
    label: t('staffEdits.notice.dismiss'),
    onPress: () => dispatch({ type: 'markStaffEditsSeen', editStamp: stamp }),
  };
  const messageAction = {
    label: t('staffEdits.notice.message', { name: getFirstName(author.displayName) }),
    onPress: () => router.push(`/messages/${getCoachThreadId(userId, author.specialty)}`),
  };
  return (
    <Notice
      icon={SlidersHorizontal}
      accent="calm"
      title={t('staffEdits.notice.title')}
      message={describeEdits(edits, fieldTexts)}
      actions={isAuthorAssigned ? [dismissAction, messageAction] : [dismissAction]}
    />
  );
}
