import type { MoveDefinitions } from './types';

export const walkingMoves = {
  walk: {
    name: 'Walk',
    level: 'beginner',
    pattern: 'walk',
    bodyAreas: ['fullBody'],
    equipment: [],
    safetyTags: [],
    loadTags: [],
    isLowLoad: true,
    setupSteps: ['Put on comfortable shoes.', 'Choose somewhere level, outdoors or in.'],
    cues: ['Start and finish slowly.', 'Keep to a pace at which you can talk.'],
    commonMistake: 'Looking down and rounding the shoulders.',
    easierOption: { text: 'Slow down, rest whenever you like, or turn back early.' },
  },
} satisfies Partial<MoveDefinitions>;
