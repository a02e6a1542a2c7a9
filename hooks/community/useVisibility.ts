import { findPeerProgramId } from '@/domain/community/publicRows';
import { GENTLE_PROGRAM_ID } from '@/domain/pregnancy/gentlePlan';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import { useMemberStore } from '@/stores/member.store';

import { useHasLasted } from '../device/useHasLasted';
import { useMember } from '../member/useMember';

type VisibilityField = 'leaderboardVisible' | 'isVisibleToPregnancyPeers' | 'isWeekShared';

const PUBLIC_ROW_FIELDS: VisibilityField[] = ['leaderboardVisible', 'isVisibleToPregnancyPeers'];

/** Longer than a healthy flush, so that a notice does not flash when she is online. */
const PENDING_NOTICE_DELAY_MS = 3_000;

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

/** True while she has turned one of `fields` off and the server has not yet accepted that. */
export function useIsHidingPending(fields = PUBLIC_ROW_FIELDS): boolean {
  const disabledFields = useMember(({ profile }) => fields.filter((field) => !profile[field]));
  return useMemberStore(({ unsentActions }) =>
    unsentActions.some(
      (action) => action.type === 'updateProfile' && disabledFields.some((field) => field in action.changes),
    ),
  );
}

/** Like `useIsHidingPending`, but only offline or after `PENDING_NOTICE_DELAY_MS`. */
export function useIsHidingOverdue(fields = PUBLIC_ROW_FIELDS): boolean {
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isPending = useIsHidingPending(fields);
  return useHasLasted(isPending, PENDING_NOTICE_DELAY_MS) || (isPending && !isOnline);
}
