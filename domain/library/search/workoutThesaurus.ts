import type { Thesaurus } from './thesaurus';

const CARDIO_STYLES = ['dance', 'hiit', 'kickboxing', 'tabata'];

export const WORKOUT_THESAURUS: Thesaurus = {
  synonyms: [
    ['workout', 'exercise', 'class', 'routine', 'session', 'training'],
    ['masterclass', 'master class', 'lesson', 'tutorial', 'technique', 'form'],

    ['abs', 'ab', 'abdominals', 'core', 'tummy', 'tums', 'stomach', 'belly'],
    ['glutes', 'bum', 'butt', 'buttocks', 'booty', 'bottom'],
    ['legs', 'thighs', 'leg day'],
    ['arms', 'arm day'],
    ['lbt', 'legs bums and tums'],
    ['full body', 'whole body', 'total body'],
    ['calf', 'calves'],

    ['beginner', 'easy', 'novice', 'starter'],
    ['intermediate', 'medium', 'moderate'],
    ['advanced', 'hard', 'intense'],
    ['quick', 'short'],

    ['pregnancy', 'pregnant', 'prenatal', 'antenatal', 'maternity'],
    [
      'postnatal',
      'postpartum',
      'after birth',
      'after baby',
      'post baby',
      'after pregnancy',
      'post pregnancy',
      'new mum',
      'new mom',
    ],
    ['safe', 'friendly'],

    ['hiit', 'hit', 'intervals', 'high intensity'],
    ['kickboxing', 'boxing', 'boxercise'],
    ['mindful', 'meditation', 'relaxing', 'calm'],
    ['stretching', 'flexibility', 'mobility', 'cool down'],

    ['no equipment', 'no kit', 'no weights', 'bodyweight'],
    ['low impact', 'no jumping', 'no impact'],
    ['travel', 'hotel', 'holiday', 'vacation'],

    ['push up', 'press up'],
    ['crunch', 'sit up'],
    ['jumping jack', 'star jump'],
    ['downward dog', 'down dog', 'downward facing dog'],
    ['romanian deadlift', 'rdl'],
  ],
  hypernyms: {
    cardio: CARDIO_STYLES,
    aerobics: CARDIO_STYLES,
    'fat burning': CARDIO_STYLES,
    'weight loss': CARDIO_STYLES,
    'lose weight': CARDIO_STYLES,
    strength: ['dumbbell', 'kettlebell'],
    weights: ['dumbbell', 'kettlebell', 'barbell'],
    'weight lifting': ['dumbbell', 'kettlebell', 'barbell'],
    'upper body': ['arms'],
    'lower body': ['legs', 'glutes'],
    'lower back': ['back'],
    'upper back': ['back'],
    'back pain': ['back comfort', 'ease your back', 'stiff back'],
    'inner thighs': ['plie', 'side lunge', 'sumo squat'],
    chest: ['floor press', 'bench press', 'push up'],
    toning: ['sculpting'],
    zumba: ['dance'],
    yoga: ['prenatal flow'],
    bedtime: ['bed', 'evening'],
    sleep: ['bed', 'evening'],
  },
  compounds: [],
};
