import { useState } from 'react';

import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { Exercise } from '@/domain/catalog/schema';
import { listUnique } from '@/domain/collections';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { Illustration } from './Illustration';
import { MoveSheet } from './MoveSheet';
import { describeRepsOrDuration } from './workoutText';

/** Folds the rounds and the two sides of an exercise into one row. */
function groupSets(exercises: Exercise[]): { exercise: Exercise; setCount: number }[] {
  const groups = new Map<string, { exercise: Exercise; setCount: number }>();
  for (const exercise of exercises.filter(({ side }) => side !== 'left')) {
    const key = `${exercise.name}/${describeRepsOrDuration(exercise)}`;
    groups.set(key, { exercise, setCount: (groups.get(key)?.setCount ?? 0) + 1 });
  }
  return [...groups.values()];
}

export function ExerciseList({ exercises }: { exercises: Exercise[] }) {
  const [openExercise, setOpenExercise] = useState<Exercise>();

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
