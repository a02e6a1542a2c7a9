import type { Block, WorkoutDefinition } from '../types';

interface PelvicFloorStep {
  title: string;
  description: string;
  main: Block[];
}

function defineHolds(rounds: number, holdSeconds: number, restSeconds: number): Block {
  return {
    rounds,
    restSeconds,
    caption: 'Lift, and keep breathing.',
    sets: [`pelvic-floor-hold ${holdSeconds}s`],
  };
}

function defineSqueezes(rounds: number): Block {
  return { rounds, restSeconds: 10, sets: ['pelvic-floor-squeeze x10'] };
}

function defineExplanation(caption: string): Block {
  return { rounds: 1, restSeconds: 0, caption, sets: ['chair-breathing 30s'] };
}

const STEPS: PelvicFloorStep[] = [
  {
    title: 'Find your pelvic floor',
    description: 'Learn where these muscles are, then hold them for four seconds at a time.',
    main: [
      defineExplanation(
        'Your pelvic floor is a sling of muscle from your pubic bone to your tailbone. As you breathe in, let it soften.',
      ),
      defineExplanation('As you breathe out, squeeze gently as if to stop wind. Let go as you breathe in.'),
      defineExplanation('Now add the front, as if to stop a wee, and draw both upwards. Then let go.'),
      defineExplanation(
        'Keep your buttocks and thighs soft. A faint lift is normal at first, but it should never hurt.',
      ),
      defineHolds(8, 4, 6),
      defineSqueezes(1),
    ],
  },
  {
    title: 'Longer pelvic floor holds',
    description: 'Seven-second holds and quick squeezes. Letting go fully matters as much as the lift.',
    main: [defineHolds(10, 7, 8), defineSqueezes(2)],
  },
  {
    title: 'Full pelvic floor holds',
    description: 'Ten holds of ten seconds, then ten quick squeezes. Rest early if the lift fades.',
    main: [defineHolds(10, 10, 10), defineSqueezes(1)],
  },
];

const AUDIENCES = [
  { style: 'pregnancy', titleSuffix: 'in pregnancy', advice: 'Tell your midwife about any leaking or pain.' },
  {
    style: 'postnatal',
    titleSuffix: 'after birth',
    advice:
      'Start once any catheter is out and you’re weeing normally, lying on your side if sitting is sore.',
  },
] as const;

export const pelvicFloorWorkouts: WorkoutDefinition[] = STEPS.flatMap(
  ({ title, description, main }, stepIndex) =>
    AUDIENCES.map(({ style, titleSuffix, advice }) => ({
      id: `${style}-pelvic-floor-${stepIndex + 1}`,
      title: `${title} ${titleSuffix}`,
      description: `${description} ${advice}`,
      style,
      purpose: 'recovery',
      level: 'beginner',
      bodyAreas: ['abs'],
      minutes: 5,
      format: 'gif',
      posterMoveId: 'pelvic-floor-hold',
      warmUp: ['chair-breathing 30s'],
      main,
      coolDown: ['chair-breathing 30s'],
    })),
);
