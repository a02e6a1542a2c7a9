import { router } from 'expo-router';
import Feather from 'lucide-react-native/icons/feather';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/ui/controls/Button';
import { TextList } from '@/components/ui/display/TextList';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import type { Exercise, Workout } from '@/domain/catalog/schema';
import { isWorkoutAllowed } from '@/domain/schedule/suitability';
import { useDayProfile } from '@/hooks/member/useDayProfile';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeEasierOption } from './easierOptionText';
import { Illustration } from './Illustration';

export function MoveSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const catalog = useMember((state) => state.catalog);
  const profile = useDayProfile();
  const move = catalog.moves.find(exercise.moveId);
  if (!move) return null;

  const masterClass = move.masterClassId ? catalog.workouts.find(move.masterClassId) : undefined;
  const hasOtherClass = masterClass !== undefined && masterClass.id !== exercise.workoutId;

  function openMasterClass(workout: Workout): void {
    onClose();
    // The detail screen has the warning for a master class that is unsafe for her or against her limits.
    router.push(
      isWorkoutAllowed(workout, profile, catalog)
        ? `/workouts/${workout.id}/watch`
        : `/workouts/${workout.id}`,
    );
  }

  return (
    <Sheet
      title={move.name}
      onClose={onClose}
      footer={
        hasOtherClass && (
          <Button
            variant="tinted"
            icon={GraduationCap}
            label={t('library.watchMasterClass')}
            onPress={() => openMasterClass(masterClass)}
          />
        )
      }
    >
      <Card>
        <Illustration mediaId={exercise.gifId} label={move.name} />
      </Card>
      <Section title={t('workouts.setUp')}>
        <TextList isNumbered items={move.setupSteps} />
      </Section>
      <Section title={t('workouts.cues')}>
        <TextList items={move.cues} />
      </Section>
      <Notice
        icon={TriangleAlert}
        accent="streak"
        title={t('workouts.mistake')}
        message={move.commonMistake}
      />
      <Notice
        icon={Feather}
        accent="done"
        title={t('workouts.easier')}
        message={describeEasierOption(move, profile, catalog)}
      />
    </Sheet>
  );
}
