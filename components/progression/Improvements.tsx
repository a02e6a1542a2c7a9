import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';

import { formatSets } from '@/components/sets/setText';
import { Tag } from '@/components/ui/display/Tag';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { DateKey } from '@/domain/dates';
import { listImprovements } from '@/domain/progression/improvements';
import { findSetLog } from '@/domain/sets/history';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeGain } from './progressionText';

/** The moves of one log in which she beat her previous session. Renders nothing if there are none. */
export function Improvements({ date, logId }: { date: DateKey; logId: string }) {
  const units = useMember(({ profile }) => profile.units);
  const improvements = useMember(({ member, catalog }) => {
    const setLog = findSetLog(member, date, logId);
    return setLog ? listImprovements(member.progress, setLog, catalog) : [];
  });
  if (improvements.length === 0) return null;

  return (
    <Section title={t('progression.beatLastTime')}>
      <ListGroup>
        {improvements.map(({ move, moveSets, gain, isRecord }) => (
          <ListRow
            key={`${move.id}/${moveSets.measure}`}
            title={move.name}
            subtitle={formatSets(moveSets, units)}
          >
            <View className="flex-row flex-wrap gap-2 pt-1">
              <Tag icon={TrendingUp} accent="done" label={describeGain(gain, moveSets.measure, units)} />
              {isRecord && <Tag icon={Trophy} accent="streak" label={t('progression.newRecord')} />}
            </View>
          </ListRow>
        ))}
      </ListGroup>
    </Section>
  );
}
