import EyeOff from 'lucide-react-native/icons/eye-off';

import { Notice } from '@/components/ui/feedback/Notice';
import { useIsHidingPending, usePeerChoiceHelp } from '@/hooks/community/useVisibility';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';

import { HidingPendingNotice } from './HidingPendingNotice';

/** Says so when she is hidden, or is listed with another program than her own, and lets her change that. */
export function VisibilityNotice({ isProgramList }: { isProgramList: boolean }) {
  const profile = useMember((state) => state.profile);
  const isHidingPending = useIsHidingPending();
  const peerChoiceHelp = usePeerChoiceHelp();

  if (isHidingPending) return <HidingPendingNotice />;
  if (!profile.leaderboardVisible) {
    return (
      <Notice
        icon={EyeOff}
        accent="calm"
        message={t('community.hidden')}
        actions={[
          {
            label: t('onboarding.leaderboard'),
            onPress: () => updateOwnProfile({ leaderboardVisible: true }),
          },
        ]}
      />
    );
  }
  if (!isProgramList || !peerChoiceHelp || profile.isVisibleToPregnancyPeers) return null;
  return (
    <Notice
      icon={EyeOff}
      accent="calm"
      message={peerChoiceHelp}
      actions={[
        {
          label: t('community.pregnancyPeers'),
          onPress: () => updateOwnProfile({ isVisibleToPregnancyPeers: true }),
        },
      ]}
    />
  );
}
