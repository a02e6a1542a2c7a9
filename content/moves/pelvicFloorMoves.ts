import type { MoveDefinitions } from './types';

export const pelvicFloorMoves = {
  'pelvic-floor-hold': {
    name: 'Pelvic floor hold',
    level: 'beginner',
    pattern: 'pelvicFloor',
    bodyAreas: ['abs'],
    equipment: [],
    safetyTags: [],
    loadTags: [],
    isHold: true,
    isLowLoad: true,
    setupSteps: [
      'Sit comfortably, or lie on your side.',
      'Squeeze as if to stop wind, then as if to stop a wee, and draw both upwards.',
      'Let go completely between holds. If you’ve had a catheter, wait until it’s out and you’re weeing normally.',
    ],
    cues: ['Lift and hold.', 'Keep breathing.'],
    commonMistake: 'Holding the breath, clenching the buttocks, or pushing down instead of lifting.',
    easierOption: { text: 'Let go as soon as the lift fades, and rest until the next one.' },
  },
  'pelvic-floor-squeeze': {
    name: 'Quick pelvic floor squeezes',
    level: 'beginner',
    pattern: 'pelvicFloor',
    bodyAreas: ['abs'],
    equipment: [],
    safetyTags: [],
    loadTags: [],
    isLowLoad: true,
    secondsPerRep: 2,
    setupSteps: ['Sit comfortably, or lie on your side.', 'Relax your tummy, thighs and jaw.'],
    cues: ['Squeeze and lift quickly.', 'Let go fully each time.'],
    commonMistake: 'Starting the next squeeze before the last one has let go.',
    easierOption: { text: 'Do every other squeeze, and stop when the muscles tire.' },
  },
} satisfies Partial<MoveDefinitions>;
