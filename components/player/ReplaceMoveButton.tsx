import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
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
import type { MoveChoice } from '@/domain/player/session';
import type { DayProfile } from '@/domain/schedule/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const SCOPES = ['once', 'always'] as const;

interface ReplaceMoveProps {
  exercise: MemberExercise;
  /** All the sets of the workout. */
  exercises: MemberExercise[];
  profile: DayProfile;
  onReplace: (choice: MoveChoice) => void;
}

function ReplaceMoveSheet({
  exercise,
  exercises,
  profile,
  onReplace,
  onClose,
}: ReplaceMoveProps & { onClose: () => void }) {
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('once');
  const options = listReplacementOptions(exercise, exercises, profile, catalog);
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
          <Segmented
            label={t('body.scopeLabel')}
            options={SCOPES}
            value={scope}
            getLabel={(option) => t(`body.scopes.${option}`)}
            onChange={setScope}
          />
          <Text variant="small" color="muted">
            {t(`body.scopeHelp.${scope}`)}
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

export function ReplaceMoveButton({ onOpen, ...sheetProps }: ReplaceMoveProps & { onOpen: () => void }) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    onOpen();
    setIsOpen(true);
  }

  return (
    <>
      <Button variant="plain" size="compact" label={t('body.replace')} onPress={openSheet} />
      {isOpen && <ReplaceMoveSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
