import { HidingPendingNotice } from '@/components/community/HidingPendingNotice';
import { LeaderboardSwitch } from '@/components/profile/ProfileFields';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ListGroup } from '@/components/ui/layout/List';
import { useIsHidingPending, usePeerChoiceHelp } from '@/hooks/community/useVisibility';
import { useHasLasted } from '@/hooks/device/useHasLasted';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import { updateOwnProfile } from '@/stores/memberState.store';

/** Longer than a healthy flush, so that the notice does not flash when she is online. */
const PENDING_NOTICE_DELAY_MS = 3_000;

export function VisibilitySettings() {
  const profile = useResolvedProfile();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const peerChoiceHelp = usePeerChoiceHelp();
  const isHidingPending = useIsHidingPending();
  const isOverdue = useHasLasted(isHidingPending, PENDING_NOTICE_DELAY_MS);

  return (
    <>
      <ListGroup>
        <LeaderboardSwitch answers={profile} onChange={updateOwnProfile} />
        {peerChoiceHelp !== null && profile.leaderboardVisible && (
          <SwitchRow
            title={t('community.pregnancyPeers')}
            subtitle={peerChoiceHelp}
            isOn={profile.isVisibleToPregnancyPeers}
            onChange={(isOn) => updateOwnProfile({ isVisibleToPregnancyPeers: isOn })}
          />
        )}
      </ListGroup>
      {isHidingPending && (isOverdue || !isOnline) && <HidingPendingNotice />}
    </>
  );
}
