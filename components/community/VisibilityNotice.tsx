import EyeOff from 'lucide-react-native/icons/eye-off';

import { Notice } from '@/components/ui/feedback/Notice';
import { isVisibleToPeers } from '@/domain/community/publicRows';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { updateOwnProfile } from '@/stores/memberState.store';

/** Says so when others cannot see her in the list on screen, and lets her change that. */
export function VisibilityNotice({ isProgramList }: { isProgramList: boolean }) {
  const profile = useMember((state) => state.profile);
  const isVisible = useMember(({ summary }) =>
    isProgramList ? isVisibleToPeers(summary) : profile.leaderboardVisible,
  );
  if (isVisible) return null;

  const isHiddenEverywhere = !profile.leaderboardVisible;
  const enableVisibility = () =>
    updateOwnProfile(isHiddenEverywhere ? { leaderboardVisible: true } : { isVisibleToPregnancyPeers: true });
  return (
    <Notice
      icon={EyeOff}
      accent="calm"
      message={t(isHiddenEverywhere ? 'community.hidden' : 'community.pregnancyPeersHelp')}
      actions={[
        {
          label: t(isHiddenEverywhere ? 'onboarding.leaderboard' : 'community.pregnancyPeers'),
          onPress: enableVisibility,
        },
      ]}
    />
  );
}
