import { useState } from 'react';

import { Tag } from '@/components/ui/display/Tag';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { MemberExercise } from '@/domain/body/memberExercises';
import { listUnique } from '@/domain/collections';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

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

export function ExerciseList({ exercises }: { exercises: MemberExercise[] }) {
  const [openExercise, setOpenExercise] = useState<MemberExercise>();

  return (
    <>
      {listUnique(exercises.map((exercise) => exercise.section)).map((section) => (
        <Section key={section} title={t(`workouts.sections.${section}`)}>
          <ListGroup>
            {groupSets(exercises.filter((exercise) => exercise.section === section)).map(
              ({ exercise, setCount }) => (
                <ListRow
                  key={exercise.id}
                  leading={<Illustration mediaId={exercise.posterId} width={72} />}
                  title={exercise.name}
                  subtitle={joinDetails(
                    describeRepsOrDuration(exercise),
                    exercise.side && t('workouts.eachSide'),
                    setCount > 1 && t('workouts.setCount', { sets: setCount }),
                  )}
                  onPress={() => setOpenExercise(exercise)}
                >
                  {exercise.replacedName !== undefined && (
                    <Tag accent="done" label={t('body.insteadOf', { name: exercise.replacedName })} />
                  )}
                  <MoveLimitWarning moveId={exercise.moveId} />
                </ListRow>
              ),
            )}
          </ListGroup>
        </Section>
      ))}
      {openExercise && <MoveSheet exercise={openExercise} onClose={() => setOpenExercise(undefined)} />}
    </>
  );
}
