import { HidingPendingNotice } from '@/components/community/HidingPendingNotice';
import { LeaderboardSwitch } from '@/components/profile/ProfileFields';
import { WeekSharingSettings } from '@/components/together/WeekSharingSettings';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { ListGroup } from '@/components/ui/layout/List';
import { useIsHidingOverdue, usePeerChoiceHelp } from '@/hooks/community/useVisibility';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';

export function VisibilitySettings() {
  const profile = useResolvedProfile();
  const peerChoiceHelp = usePeerChoiceHelp();
  const isHidingOverdue = useIsHidingOverdue();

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
      {isHidingOverdue && <HidingPendingNotice />}
      <WeekSharingSettings />
    </>
  );
}
