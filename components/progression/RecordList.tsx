import { router } from 'expo-router';

import { CardList } from '@/components/ui/layout/CardList';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { t } from '@/locales';

import { MoveRecordRow } from './MoveRecordRow';
import { NoRecordsState } from './NoRecordsState';
import { useLoggedMoves } from './useLoggedMoves';

/** The screen at `recordsPath`, with a row for each move that she has logged. */
export function RecordList({ recordsPath }: { recordsPath: string }) {
  const moves = useLoggedMoves();
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('progression.records')} />}>
      <CardList
        items={moves}
        getKey={(move) => move.id}
        renderRow={(move) => (
          <MoveRecordRow move={move} onPress={() => router.push(`${recordsPath}/${move.id}`)} />
        )}
        emptyState={<NoRecordsState />}
      />
    </Screen>
  );
}
