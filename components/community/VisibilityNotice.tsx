import EyeOff from 'lucide-react-native/icons/eye-off';

import { Notice } from '@/components/ui/feedback/Notice';
import { isVisibleToPeers } from '@/domain/community/publicRows';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Says so when others cannot see her in the list on screen, and lets her change that. */
export function VisibilityNotice({ isProgramList }: { isProgramList: boolean }) {
  const { summary, profile, updateProfile } = useMember();
  if (isProgramList ? isVisibleToPeers(summary) : profile.leaderboardVisible) return null;

  const isHiddenEverywhere = !profile.leaderboardVisible;
  const enableVisibility = () =>
    updateProfile(isHiddenEverywhere ? { leaderboardVisible: true } : { isVisibleToPregnancyPeers: true });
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
