import Medal from 'lucide-react-native/icons/medal';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import type { Board } from '@/domain/community/publicRows';
import { useOwnStanding } from '@/hooks/community/useLeaderboard';
import { t } from '@/locales';

interface OwnStandingProps {
  board: Board;
  topRows: { id: string; rank: number }[] | undefined;
}

export function OwnStanding({ board, topRows }: OwnStandingProps) {
  const { ownPoints, ownRank } = useOwnStanding(board, topRows);
  return (
    <StatGrid>
      <StatTile
        icon={Medal}
        accent="streak"
        value={ownPoints > 0 && ownRank ? t('community.rank', { rank: ownRank }) : '–'}
        label={t('community.yourRank')}
      />
      <StatTile icon={Sparkles} accent="primary" value={ownPoints} label={t('community.yourPoints')} />
    </StatGrid>
  );
}
