import Flame from 'lucide-react-native/icons/flame';

import { StatTile } from '@/components/ui/display/StatTile';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function StreakTile({ onPress }: { onPress?: () => void }) {
  const streak = useMember(({ summary, firstOpenDate }) => getCurrentStreak(summary, firstOpenDate));
  return <StatTile icon={Flame} accent="streak" value={streak} label={t('today.streak')} onPress={onPress} />;
}
