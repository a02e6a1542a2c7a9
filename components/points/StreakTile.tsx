import Flame from 'lucide-react-native/icons/flame';

import { StatTile } from '@/components/ui/display/StatTile';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { useLatestMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function StreakTile({ onPress }: { onPress?: () => void }) {
  const { summary, today } = useLatestMember();
  return (
    <StatTile
      icon={Flame}
      accent="streak"
      value={getCurrentStreak(summary, today)}
      label={t('today.streak')}
      onPress={onPress}
    />
  );
}
