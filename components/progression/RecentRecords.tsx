import { router } from 'expo-router';

import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { t } from '@/locales';

import { MoveRecordRow } from './MoveRecordRow';
import { useLoggedMoves } from './useLoggedMoves';

const MAX_ROW_COUNT = 3;

/** The records of her latest moves. `recordsPath` is the route of the full list. Renders nothing without sets. */
export function RecentRecords({ recordsPath }: { recordsPath: string }) {
  const moves = useLoggedMoves().slice(0, MAX_ROW_COUNT);
  if (moves.length === 0) return null;
  return (
    <Section
      title={t('progression.records')}
      action={{
        label: t('progression.seeAll'),
        accessibilityLabel: t('progression.seeAllLabel'),
        onPress: () => router.push(recordsPath),
      }}
    >
      <ListGroup>
        {moves.map((move) => (
          <MoveRecordRow key={move.id} move={move} onPress={() => router.push(`${recordsPath}/${move.id}`)} />
        ))}
      </ListGroup>
    </Section>
  );
}
