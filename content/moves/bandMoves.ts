import type { MoveDefinitions } from './types';

export const bandMoves = {
  'band-seated-row': {
    name: 'Seated band row',
    level: 'beginner',
    pattern: 'pull',
    bodyAreas: ['back', 'arms'],
    equipment: ['resistanceBand'],
    safetyTags: [],
    loadTags: [],
    isOnFloor: true,
    setupSteps: [
      'Sit tall on the mat with your legs long and your knees soft.',
      'Pass the band securely around the arches of both feet, and hold an end in each hand.',
    ],
    cues: ['Pull your elbows back past your ribs.', 'Squeeze your shoulder blades and return slowly.'],
    commonMistake: 'Slumping, or leaning back to stretch the band.',
    easierOption: { text: 'Hold the band nearer its ends, and sit on a cushion.' },
  },
  'band-bent-over-row': {
    name: 'Bent-over band row',
    level: 'beginner',
    pattern: 'pull',
    bodyAreas: ['back', 'arms'],
    equipment: ['resistanceBand'],
    safetyTags: [],
    loadTags: ['lumbarLoad'],
    setupSteps: [
      'Stand on the middle of the band with both feet, and hold an end in each hand.',
      'Push your hips back and lean forward with a long spine.',
    ],
    cues: ['Pull your elbows towards your hips.', 'Pause, then lower slowly.'],
    commonMistake: 'Rounding the back, or letting the band snap the arms down.',
    easierOption: {
      text: 'Put the band down and squeeze your shoulder blades.',
      moveId: 'shoulder-blade-squeeze',
    },
  },
  'band-pulldown': {
    name: 'Band pulldown',
    level: 'beginner',
    pattern: 'pull',
    bodyAreas: ['back', 'arms'],
    equipment: ['resistanceBand'],
    safetyTags: [],
    loadTags: ['overhead'],
    setupSteps: [
      'Hold the band overhead, hands a little wider than your shoulders.',
      'Stand tall with soft knees and your ribs down.',
    ],
    cues: ['Pull the band wide and down to your collarbones.', 'Reach up again slowly.'],
    commonMistake: 'Arching the back, or pulling the band behind the neck.',
    easierOption: { text: 'Put the band down and pull your elbows into a W.', moveId: 'standing-w-pull' },
  },
} satisfies Partial<MoveDefinitions>;
