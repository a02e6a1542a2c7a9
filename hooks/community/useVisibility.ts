import { findPeerProgramId } from '@/domain/community/publicRows';
import { GENTLE_PROGRAM_ID } from '@/domain/pregnancy/gentlePlan';
import { t } from '@/locales';
import { useMemberStore } from '@/stores/member.store';

import { useMember } from '../member/useMember';

const VISIBILITY_FIELDS = ['leaderboardVisible', 'isVisibleToPregnancyPeers'] as const;

/** The program whose peers she sees, which is the one that lists her. */
export function usePeerProgramId(): string {
  return useMember(({ summary }) => findPeerProgramId(summary) ?? summary.enrollment.programId);
}

/** Explains the choice between her ordinary program's peer list and her own program's. Null if they are one. */
export function usePeerChoiceHelp(): string | null {
  return useMember(({ summary: { enrollment, ordinaryEnrollment }, profile, catalog }) => {
    if (!ordinaryEnrollment || ordinaryEnrollment.programId === enrollment.programId) return null;
    if (enrollment.programId === GENTLE_PROGRAM_ID) return null;
    const title = catalog.programs.find(ordinaryEnrollment.programId)?.title ?? t('program.title');
    return t(
      profile.pregnancyStatus === 'none' ? 'community.formerPeersHelp' : 'community.pregnancyPeersHelp',
      { title },
    );
  });
}

/** True while she has turned a visibility setting off and the server has not yet accepted that. */
export function useIsHidingPending(): boolean {
  const disabledFields = useMember(({ profile }) => VISIBILITY_FIELDS.filter((field) => !profile[field]));
  return useMemberStore(({ unsentActions }) =>
    unsentActions.some(
      (action) => action.type === 'updateProfile' && disabledFields.some((field) => field in action.changes),
    ),
  );
}
