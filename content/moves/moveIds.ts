// prettier-ignore
export const MOVE_IDS = [
  // Warm-up and mobility
  'march', 'arm-circles', 'shoulder-rolls', 'hip-circles', 'standing-side-reach', 'leg-swing', 'roll-down',
  // Legs and glutes
  'squat', 'sit-to-stand', 'sumo-squat', 'reverse-lunge', 'side-lunge', 'curtsy-lunge', 'split-squat',
  'good-morning', 'single-leg-deadlift', 'calf-raise', 'wall-sit', 'glute-bridge', 'single-leg-bridge',
  'donkey-kick', 'fire-hydrant', 'clamshell', 'side-lying-leg-lift',
  // Arms and back
  'push-up', 'knee-push-up', 'wall-push-up', 'pike-push-up', 'chair-dip', 'superman', 'standing-w-pull',
  // Core
  'forearm-plank', 'plank-shoulder-tap', 'side-plank', 'bird-dog', 'dead-bug', 'crunch', 'bicycle-crunch',
  'leg-lower', 'heel-slide', 'standing-knee-to-elbow', 'standing-pelvic-tilt',
  // Cardio
  'jumping-jack', 'step-jack', 'high-knees', 'butt-kicks', 'squat-jump', 'skater', 'mountain-climber', 'burpee',
  // Dance
  'step-touch', 'hamstring-curl-step', 'mambo-step', 'disco-point', 'heel-dig', 'grapevine', 'v-step',
  'knee-lift-clap', 'hip-sway',
  // Kickboxing
  'jab-cross', 'hook', 'uppercut', 'front-kick', 'side-kick', 'knee-strike',
  'jab-cross-hook-uppercut', 'jab-cross-duck', 'jab-cross-knee', 'jab-cross-kick',
  // Barre
  'plie', 'releve-plie', 'arabesque-lift', 'standing-side-leg-lift', 'port-de-bras', 'rond-de-jambe', 'passe',
  'battement',
  // Dumbbells
  'biceps-curl', 'shoulder-press', 'lateral-raise', 'bent-over-row', 'triceps-kickback', 'romanian-deadlift',
  'goblet-squat', 'thruster', 'floor-press',
  // Resistance band and kettlebell
  'band-pull-apart', 'band-side-step', 'kettlebell-deadlift', 'kettlebell-squat', 'kettlebell-row',
  'kettlebell-swing',
  // Yoga
  'cat-cow', 'childs-pose', 'downward-dog', 'cobra', 'warrior-two', 'triangle', 'tree', 'chair-pose', 'low-lunge',
  // Yoga flows
  'sun-salutation', 'half-sun-salutation', 'warrior-flow', 'child-to-dog-flow', 'standing-to-mat',
  'mat-to-standing', 'final-rest',
  // Stretching and breath
  'hamstring-stretch', 'quad-stretch', 'calf-stretch', 'chest-opener', 'knees-to-chest', 'butterfly',
  'seated-side-bend', 'neck-stretch', 'seated-breathing', 'sun-breath',
  // Walking
  'walk',
  // Supported
  'seated-leg-extension', 'seated-cat-cow', 'seated-hamstring-stretch', 'chair-breathing',
  'chest-squeeze', 'shoulder-blade-squeeze', 'wall-plank', 'dumbbell-glute-bridge',
  // Pelvic floor
  'pelvic-floor-hold', 'pelvic-floor-squeeze',
  // Barbell
  'barbell-back-squat', 'barbell-front-squat', 'barbell-deadlift', 'barbell-romanian-deadlift',
  'barbell-hip-thrust', 'barbell-bench-press', 'barbell-overhead-press', 'barbell-row',
  // Cable machine
  'lat-pulldown', 'seated-cable-row', 'face-pull', 'triceps-pushdown', 'pallof-press',
  // Weight machines
  'leg-press', 'leg-curl', 'leg-extension', 'machine-chest-press',
  // Hanging from a bar
  'assisted-pull-up', 'pull-up', 'hanging-knee-raise', 'inverted-row',
  // Dumbbell presses, rows and carries
  'dumbbell-bench-press', 'incline-dumbbell-press', 'step-up', 'one-arm-dumbbell-row', 'reverse-fly',
  'dumbbell-reverse-lunge', 'farmers-carry', 'suitcase-carry',
  // Pulling with a resistance band
  'band-seated-row', 'band-bent-over-row', 'band-pulldown',
  // Steps of bodyweight ladders
  'incline-push-up', 'decline-push-up', 'knee-plank', 'knee-side-plank', 'bulgarian-split-squat',
  'single-leg-sit-to-stand', 'single-leg-calf-raise', 'bent-over-t-raise', 'prone-w-pull',
] as const;

export type MoveId = (typeof MOVE_IDS)[number];

/** Done on the right side, then the left. Every other move is symmetrical or alternates within its loop. */
// prettier-ignore
export const ONE_SIDED_MOVE_IDS: readonly MoveId[] = [
  'leg-swing', 'reverse-lunge', 'split-squat', 'single-leg-deadlift', 'single-leg-bridge', 'donkey-kick',
  'fire-hydrant', 'clamshell', 'side-lying-leg-lift', 'side-plank', 'jab-cross', 'side-kick', 'knee-strike',
  'arabesque-lift', 'standing-side-leg-lift', 'warrior-two', 'triangle', 'tree', 'low-lunge',
  'hamstring-stretch', 'quad-stretch', 'calf-stretch',
  'pallof-press', 'step-up', 'one-arm-dumbbell-row', 'dumbbell-reverse-lunge', 'suitcase-carry',
  'knee-side-plank', 'bulgarian-split-squat', 'single-leg-sit-to-stand', 'single-leg-calf-raise',
  'jab-cross-hook-uppercut', 'jab-cross-duck', 'jab-cross-knee', 'jab-cross-kick', 'rond-de-jambe', 'passe',
  'battement', 'warrior-flow',
];

/** Done on a chair, or holding one. */
// prettier-ignore
export const CHAIR_MOVE_IDS: readonly MoveId[] = [
  'leg-swing', 'sit-to-stand', 'calf-raise', 'chair-dip', 'releve-plie', 'arabesque-lift',
  'standing-side-leg-lift', 'rond-de-jambe', 'passe', 'battement', 'quad-stretch',
  'seated-leg-extension', 'seated-cat-cow', 'seated-hamstring-stretch', 'chair-breathing',
  'pelvic-floor-hold', 'pelvic-floor-squeeze',
  'one-arm-dumbbell-row', 'incline-push-up', 'decline-push-up', 'bulgarian-split-squat',
  'single-leg-sit-to-stand', 'single-leg-calf-raise',
];

/** Also drawn with a pregnant figure. Workouts of the `pregnancy` style use only these. */
// prettier-ignore
export const PREGNANT_FIGURE_MOVE_IDS: readonly MoveId[] = [
  'march', 'shoulder-rolls', 'hip-circles', 'standing-side-reach', 'sit-to-stand', 'sumo-squat', 'calf-raise',
  'clamshell', 'wall-push-up', 'standing-w-pull', 'bird-dog', 'standing-pelvic-tilt', 'step-touch', 'heel-dig',
  'standing-side-leg-lift', 'biceps-curl', 'lateral-raise', 'cat-cow', 'warrior-two', 'calf-stretch',
  'chest-opener', 'butterfly', 'seated-side-bend', 'seated-breathing', 'walk',
  'seated-leg-extension', 'seated-cat-cow', 'seated-hamstring-stretch', 'chair-breathing',
  'chest-squeeze', 'shoulder-blade-squeeze', 'wall-plank',
  'pelvic-floor-hold', 'pelvic-floor-squeeze', 'goblet-squat', 'bent-over-row', 'romanian-deadlift',
];

/** Also drawn at half speed from two camera angles. */
// prettier-ignore
export const MASTER_CLASS_MOVE_IDS: readonly MoveId[] = [
  'squat', 'reverse-lunge', 'glute-bridge', 'push-up', 'forearm-plank', 'bird-dog', 'dead-bug',
  'romanian-deadlift', 'bent-over-row', 'shoulder-press', 'downward-dog', 'plie', 'jab-cross',
  'kettlebell-swing',
];
