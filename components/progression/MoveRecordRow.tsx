import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useMemo } from 'react';

import { formatSet } from '@/components/sets/setText';
import { Tag } from '@/components/ui/display/Tag';
import { ListRow } from '@/components/ui/layout/List';
import type { Move } from '@/domain/catalog/schema';
import { findMoveRecords } from '@/domain/progression/records';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeGain } from './progressionText';

export function MoveRecordRow({ move, onPress }: { move: Move; onPress: () => void }) {
  const progress = useMember(({ member }) => member.progress);
  const units = useMember(({ profile }) => profile.units);
  const records = useMemo(() => findMoveRecords(progress, move), [progress, move]);
  if (!records) return null;

  const { bestSet, measure, gain } = records;
  return (
    <ListRow
      title={move.name}
      subtitle={t('progression.best', { set: formatSet(bestSet, measure, units) })}
      onPress={onPress}
    >
      {gain && (
        <Tag
          icon={TrendingUp}
          accent="done"
          label={t('progression.sinceFirst', { gain: describeGain(gain, measure, units) })}
        />
      )}
    </ListRow>
  );
}
