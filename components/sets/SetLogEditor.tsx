import { useState } from 'react';

import { Text } from '@/components/ui/display/Text';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import { createSaveSetsAction } from '@/domain/actions/payloads';
import { MAX_SETS_PER_MOVE } from '@/domain/limits';
import { addSet, getMoveKey, removeSet, updateSet, type MeasuredMove } from '@/domain/sets/moveSets';
import { listUnloggedMoves } from '@/domain/sets/setLogEditing';
import type { LoggedSet, MoveSets, SetLog } from '@/domain/sets/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { SetSheet } from './SetSheet';
import { formatSet } from './setText';

interface MoveSetsEditorProps {
  setLog: SetLog;
  measuredMove: MeasuredMove;
  sets: LoggedSet[];
  /** The initial values of a set that she adds. */
  newSet: LoggedSet | undefined;
}

function MoveSetsEditor({ setLog, measuredMove, sets, newSet }: MoveSetsEditorProps) {
  const { moveId, measure } = measuredMove;
  const move = useMember(({ catalog }) => catalog.moves.find(moveId));
  const units = useMember(({ profile }) => profile.units);
  const dispatch = useMember((state) => state.dispatch);
  const [edited, setEdited] = useState<{ index: number; set: LoggedSet }>();
  if (!move) return null;

  async function saveMoves(moves: MoveSets[]): Promise<void> {
    if (await dispatch(createSaveSetsAction({ ...setLog, moves }))) setEdited(undefined);
  }

  const isAdding = edited?.index === sets.length;
  const addAction =
    newSet && sets.length < MAX_SETS_PER_MOVE
      ? {
          label: t('sets.add'),
          accessibilityLabel: t('sets.addLabel', { name: move.name }),
          onPress: () => setEdited({ index: sets.length, set: newSet }),
        }
      : undefined;

  return (
    <Section title={move.name} action={addAction}>
      {sets.length === 0 && <Text color="muted">{t('sets.notLogged')}</Text>}
      <ListGroup>
        {sets.map((set, index) => (
          <ListRow
            key={index}
            title={t('sets.number', { number: index + 1 })}
            value={formatSet(set, measure, units)}
            onPress={() => setEdited({ index, set })}
          />
        ))}
      </ListGroup>
      {edited && (
        <SetSheet
          move={move}
          measure={measure}
          setNumber={edited.index + 1}
          initialSet={edited.set}
          onSave={(set) =>
            saveMoves(
              isAdding
                ? addSet(setLog.moves, measuredMove, set)
                : updateSet(setLog.moves, measuredMove, edited.index, set),
            )
          }
          onRemove={
            isAdding ? undefined : () => saveMoves(removeSet(setLog.moves, measuredMove, edited.index))
          }
          onClose={() => setEdited(undefined)}
        />
      )}
    </Section>
  );
}

/** The logged moves of `setLog`, then its workout's other moves. Each change is saved at once. */
export function SetLogEditor({ setLog }: { setLog: SetLog }) {
  const unloggedMoves = useMember(({ member, catalog }) => listUnloggedMoves(member, setLog, catalog));
  const editors = [
    ...setLog.moves.map((move) => ({ measuredMove: move, sets: move.sets, newSet: move.sets.at(-1) })),
    ...unloggedMoves.map((move) => ({ measuredMove: move, sets: [], newSet: move.firstSet })),
  ];
  return editors.map((props) => (
    <MoveSetsEditor key={getMoveKey(props.measuredMove)} setLog={setLog} {...props} />
  ));
}
