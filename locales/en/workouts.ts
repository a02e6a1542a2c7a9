export const workouts = {
  sections: { warmUp: 'Warm-up', main: 'Workout', coolDown: 'Cool-down' },
  reps: '{{reps}} reps',
  eachSide: 'each side',
  setCount: '{{sets}} sets',
  side: { left: 'Left side', right: 'Right side' },
  pregnancySafe: 'Pregnancy-safe',
  howTo: 'How to',
  setUp: 'Set up',
  cues: 'As you move',
  mistake: 'Watch out for',
  easier: 'Make it easier',
};
