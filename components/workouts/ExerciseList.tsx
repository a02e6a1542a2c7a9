import { useState } from 'react';

import { formatSet } from '@/components/sets/setText';
import { Tag } from '@/components/ui/display/Tag';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { MemberExercise } from '@/domain/body/memberExercises';
import { listUnique } from '@/domain/collections';
import { suggestSet } from '@/domain/progression/suggestSet';
import { getMeasuredMove, isLoggedExercise } from '@/domain/sets/loggedExercises';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';
import type { MemberState } from '@/stores/memberState.store';

import { Illustration } from './Illustration';
import { MoveLimitWarning } from './LimitWarning';
import { MoveSheet } from './MoveSheet';
import { describeRepsOrDuration } from './workoutText';

/** Folds the rounds and the two sides of an exercise into one row. */
function groupSets(exercises: MemberExercise[]): { exercise: MemberExercise; setCount: number }[] {
  const groups = new Map<string, { exercise: MemberExercise; setCount: number }>();
  for (const exercise of exercises.filter(({ side }) => side !== 'left')) {
    const key = `${exercise.name}/${exercise.replacedName}/${describeRepsOrDuration(exercise)}`;
    groups.set(key, { exercise, setCount: (groups.get(key)?.setCount ?? 0) + 1 });
  }
  return [...groups.values()];
}

/** Her suggested set where the player prefills one, and otherwise the workout's own amount. */
function describeSetAmount(
  exercise: MemberExercise,
  { member, profile, today, catalog }: MemberState,
): string {
  const isSelfPaced = catalog.workouts.find(exercise.workoutId)?.pacing === 'selfPaced';
  if (!isSelfPaced || !isLoggedExercise(exercise, catalog)) return describeRepsOrDuration(exercise);
  const suggestion = suggestSet(member, { exercise, date: today }, catalog);
  return formatSet(suggestion, getMeasuredMove(exercise).measure, profile.units);
}

function ExerciseRow({
  exercise,
  setCount,
  onPress,
}: {
  exercise: MemberExercise;
  setCount: number;
  onPress: () => void;
}) {
  const amountText = useMember((state) => describeSetAmount(exercise, state));
  return (
    <ListRow
      leading={<Illustration mediaId={exercise.posterId} width={72} />}
      title={exercise.name}
      subtitle={joinDetails(
        amountText,
        exercise.side && t('workouts.eachSide'),
        setCount > 1 && t('workouts.setCount', { sets: setCount }),
      )}
      onPress={onPress}
    >
      {exercise.replacedName !== undefined && (
        <Tag accent="done" label={t('body.insteadOf', { name: exercise.replacedName })} />
      )}
      <MoveLimitWarning moveId={exercise.moveId} />
    </ListRow>
  );
}

export function ExerciseList({ exercises }: { exercises: MemberExercise[] }) {
  const [openExercise, setOpenExercise] = useState<MemberExercise>();

  return (
    <>
      {listUnique(exercises.map((exercise) => exercise.section)).map((section) => (
        <Section key={section} title={t(`workouts.sections.${section}`)}>
          <ListGroup>
            {groupSets(exercises.filter((exercise) => exercise.section === section)).map(
              ({ exercise, setCount }) => (
                <ExerciseRow
                  key={exercise.id}
                  exercise={exercise}
                  setCount={setCount}
                  onPress={() => setOpenExercise(exercise)}
                />
              ),
            )}
          </ListGroup>
        </Section>
      ))}
      {openExercise && <MoveSheet exercise={openExercise} onClose={() => setOpenExercise(undefined)} />}
    </>
  );
}
