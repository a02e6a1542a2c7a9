import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Segmented } from '@/components/ui/controls/Segmented';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Illustration } from '@/components/workouts/Illustration';
import { describeEquipment } from '@/components/workouts/workoutText';
import type { MemberExercise } from '@/domain/body/memberExercises';
import { getMoveDisplayFields } from '@/domain/body/replaceExercise';
import { listReplacementOptions } from '@/domain/body/replacementOptions';
import { listStationAlternatives } from '@/domain/body/stationAlternatives';
import type { MoveChoice } from '@/domain/player/session';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const SCOPES = ['once', 'always'] as const;

export type ReplacementCause = 'preference' | 'stationTaken';

export interface ReplaceMoveProps {
  exercise: MemberExercise;
  /** All the sets of the workout. */
  exercises: MemberExercise[];
  onReplace: (choice: MoveChoice) => void;
}

export function ReplaceMoveSheet({
  exercise,
  exercises,
  cause,
  onReplace,
  onClose,
}: ReplaceMoveProps & { cause: ReplacementCause; onClose: () => void }) {
  const catalog = useMember((state) => state.catalog);
  const profile = useDayProfile();
  const dispatch = useMember((state) => state.dispatch);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('once');
  const isStationTaken = cause === 'stationTaken';
  const listOptions = isStationTaken ? listStationAlternatives : listReplacementOptions;
  const options = listOptions(exercise, exercises, profile, catalog);
  const { defaultMoveId } = exercise;

  async function chooseMove(moveId: string): Promise<void> {
    if (scope === 'always') {
      const replacementId = moveId === defaultMoveId ? null : moveId;
      if (!(await dispatch({ type: 'setMoveReplacement', moveId: defaultMoveId, replacementId }))) return;
    }
    onReplace({ moveId: defaultMoveId, replacementId: moveId });
    onClose();
  }

  return (
    <Sheet title={t('body.replaceTitle', { name: exercise.name })} onClose={onClose}>
      {options.length === 0 ? (
        <EmptyState icon={SearchX} title={t('body.noOptionsTitle')} message={t('body.noOptionsMessage')} />
      ) : (
        <>
          {!isStationTaken && (
            <Segmented
              label={t('body.scopeLabel')}
              options={SCOPES}
              value={scope}
              getLabel={(option) => t(`body.scopes.${option}`)}
              onChange={setScope}
            />
          )}
          <Text variant="small" color="muted">
            {t(isStationTaken ? 'player.machineTakenHelp' : `body.scopeHelp.${scope}`)}
          </Text>
          <ListGroup>
            {options.map((move) => (
              <ListRow
                key={move.id}
                leading={<Illustration mediaId={getMoveDisplayFields(move, profile).posterId} width={80} />}
                title={move.name}
                subtitle={describeEquipment(move)}
                onPress={() => chooseMove(move.id)}
              >
                {move.id === defaultMoveId && <Tag accent="primary" label={t('body.defaultMove')} />}
              </ListRow>
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
