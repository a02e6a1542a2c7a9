export const GOALS = ['loseWeight', 'buildMuscle', 'endurance', 'flexibility', 'stress'] as const;
export type Goal = (typeof GOALS)[number];

/** Ordered from easiest to hardest. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const PLACES = ['home', 'gym', 'travel'] as const;
export type Place = (typeof PLACES)[number];

/** A mat, a wall and a chair are assumed to be available and are not equipment. */
export const HOME_EQUIPMENT = ['dumbbells', 'resistanceBand', 'kettlebell'] as const;
export type HomeEquipment = (typeof HOME_EQUIPMENT)[number];

/** Found only at a gym, so a profile never lists it. A barbell includes its rack. */
export const GYM_EQUIPMENT = ['barbell', 'bench', 'cableMachine', 'weightMachine', 'pullUpBar'] as const;

export const EQUIPMENT = [...HOME_EQUIPMENT, ...GYM_EQUIPMENT] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const BODY_AREAS = ['fullBody', 'back', 'abs', 'glutes', 'arms', 'legs'] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const WORKOUT_STYLES = [
  'toning',
  'sculpting',
  'yoga',
  'pregnancy',
  'postnatal',
  'barre',
  'meditation',
  'strength',
  'danceCardio',
  'kickboxing',
  'dumbbell',
  'hiit',
  'tabata',
  'stretching',
  'walking',
] as const;
export type WorkoutStyle = (typeof WORKOUT_STYLES)[number];

export const WORKOUT_PURPOSES = ['strength', 'cardio', 'mobility', 'recovery'] as const;
export type WorkoutPurpose = (typeof WORKOUT_PURPOSES)[number];

/** The purpose of a workout that states none. */
export const PURPOSE_BY_STYLE: Record<WorkoutStyle, WorkoutPurpose> = {
  toning: 'strength',
  sculpting: 'strength',
  barre: 'strength',
  strength: 'strength',
  dumbbell: 'strength',
  danceCardio: 'cardio',
  kickboxing: 'cardio',
  hiit: 'cardio',
  tabata: 'cardio',
  walking: 'cardio',
  yoga: 'mobility',
  stretching: 'mobility',
  pregnancy: 'mobility',
  postnatal: 'mobility',
  meditation: 'recovery',
};

/** The muscle groups that recover together from a hard workout. */
export const BODY_REGIONS = ['lower', 'upper', 'core'] as const;
export type BodyRegion = (typeof BODY_REGIONS)[number];

export const REGIONS_BY_AREA: Record<BodyArea, readonly BodyRegion[]> = {
  fullBody: BODY_REGIONS,
  legs: ['lower'],
  glutes: ['lower'],
  arms: ['upper'],
  back: ['upper'],
  abs: ['core'],
};

export const BODY_LIMITS = [
  'knees',
  'lowerBack',
  'wrists',
  'shoulders',
  'pelvicFloor',
  'pelvicGirdle',
  'noJumping',
] as const;
export type BodyLimit = (typeof BODY_LIMITS)[number];

/** What a move trains. A move of the pattern `other` has no replacement, and is no replacement. */
export const MOVEMENT_PATTERNS = [
  'squat',
  'lunge',
  'hinge',
  'hipAbduction',
  'legIsolation',
  'push',
  'pull',
  'core',
  'cardio',
  'strike',
  'walk',
  'mobility',
  'stretch',
  'balance',
  'breathing',
  'pelvicFloor',
  'other',
] as const;
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];

/** The demands of a move that a body limit can rule out. */
export const LOAD_TAGS = [
  'impact', // Jumping or running
  'bracedLift', // A weight that needs a braced trunk
  'loadedKneeFlexion', // A squat or lunge with no seat
  'deepKneeFlexion', // End range, as in sitting cross-legged
  'kneeling',
  'kneeTorque', // A pivot, a kick or a sideways landing
  'spinalFlexion', // Under load
  'spinalExtension', // Under load
  'spinalRotation',
  'lumbarLoad', // An unsupported hinge, a front plank or long legs lowered
  'wristLoad',
  'overhead', // Elbows at or above shoulder height
  'shoulderLoad', // Bearing weight, pressing or punching
  'shoulderExtension', // Arms well behind the trunk
  'abdominalPressure',
  'loadedWideStance', // A wide squat or a deep lunge
  'singleLeg', // One leg bears the load for longer than a step
  'splitStance',
  'hipAbduction', // Knees or feet move wide apart
] as const;
export type LoadTag = (typeof LOAD_TAGS)[number];

/** A move with any of these tags makes its workout unsafe in pregnancy. */
export const SAFETY_TAGS = [
  'supine',
  'prone',
  'jump',
  'crunch',
  'fullPlank',
  'deepTwist',
  'fallRisk',
  'heavyLift', // A loaded barbell, a leg press or her whole body weight
] as const;

export const PREGNANCY_STATUSES = ['none', 'pregnant', 'postnatal'] as const;
export type PregnancyStatus = (typeof PREGNANCY_STATUSES)[number];

/** In order. Each stage allows every move that the one before it does. */
export const POSTNATAL_STAGE_KINDS = [
  'postnatalRest',
  'postnatalEarly',
  'postnatalMobility',
  'postnatalStrength',
  'postnatalTransition',
] as const;
export type PostnatalStageKind = (typeof POSTNATAL_STAGE_KINDS)[number];

export const RECIPE_DIETS = ['vegetarian', 'vegan', 'highProtein', 'glutenFree'] as const;
export type RecipeDiet = (typeof RECIPE_DIETS)[number];

export const DIETS = ['none', ...RECIPE_DIETS] as const;

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const RECIPE_CATEGORIES = [
  'breakfast',
  'lunch',
  'dinner',
  'side',
  'snack',
  'smoothie',
  'dessert',
] as const;
export type RecipeCategory = (typeof RECIPE_CATEGORIES)[number];

export const ALLERGENS = [
  'gluten',
  'milk',
  'egg',
  'fish',
  'shellfish',
  'peanut',
  'treeNut',
  'soy',
  'sesame',
  'mustard',
  'celery',
  'sulphite',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const MEDITATION_THEMES = ['selfLove', 'calm', 'creativity', 'gratitude', 'sleep'] as const;
export type MeditationTheme = (typeof MEDITATION_THEMES)[number];

export const HABIT_CATEGORIES = ['movement', 'food', 'sleep', 'stress', 'selfCare'] as const;
export type HabitCategory = (typeof HABIT_CATEGORIES)[number];

export const BADGE_RULES = [
  'workouts',
  'streak',
  'minutes',
  'variety',
  'habitStrength',
  'meditations',
  'meals',
  'programs',
  'comebacks',
  'records',
  'sets',
] as const;
export type BadgeRule = (typeof BADGE_RULES)[number];

/** What resists a move. An `assistedStack` carries part of her body weight, so less of it is harder. */
export const LOAD_KINDS = [
  'bodyweight',
  'band',
  'dumbbell',
  'dumbbellPair',
  'kettlebell',
  'barbell',
  'stack',
  'assistedStack',
] as const;
export type LoadKind = (typeof LOAD_KINDS)[number];

export const SET_MEASURES = ['reps', 'seconds'] as const;
export type SetMeasure = (typeof SET_MEASURES)[number];

/** A counted set waits for her confirmation when `selfPaced`, and plays at its tempo when `handsFree`. */
export const PACINGS = ['selfPaced', 'handsFree'] as const;
export type Pacing = (typeof PACINGS)[number];
