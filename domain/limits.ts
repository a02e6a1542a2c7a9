/** Version of everything that is stored. domain/format/ migrates from the earlier ones. */
export const FORMAT_VERSION = 2;

export const MAX_ACTIONS_PER_BATCH = 100;
export const SCHEDULE_HORIZON_DAYS = 14;
/** How far ahead a period's dates can lie. */
export const PERIOD_HORIZON_DAYS = 365;
export const MAX_BACKDATE_DAYS = 7;
/** How far back a late action still replans. Every phone's mirror holds at least this many past days. */
export const MAX_REPLAN_DAYS = 28;
export const MAX_PROGRAM_WEEKS = 12;
/** An enrollment can outlast its program's weeks, to cover a whole pregnancy. */
export const MAX_ENROLLMENT_WEEKS = 44;
export const MAX_WORKOUTS_PER_DAY = 3;
/** Her largest portion of one meal. */
export const MAX_MEAL_SERVINGS = 1.5;
export const MAX_HOUSEHOLD_SIZE = 8;

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 30;
export const MIN_MINUTES_PER_DAY = 10;
/** The length of the shortest gym workout. */
export const MIN_GYM_MINUTES = 20;
export const MAX_MINUTES_PER_DAY = 90;
export const MINUTES_PER_DAY_OPTIONS = [MIN_MINUTES_PER_DAY, 15, 20, 30, 45, 60, MAX_MINUTES_PER_DAY];

export const MAX_TITLE_LENGTH = 60;
export const MAX_LOG_MINUTES = 720;
export const MAX_ACTIVE_HABITS = 8;
export const MIN_HABIT_TARGET = 2;
export const MAX_HABIT_TARGET = 30;
export const MAX_HABIT_UNIT_LENGTH = 20;
export const MAX_PLAN_TEXT_LENGTH = 120;

export const MAX_SET_REPS = 100;
export const MAX_SET_SECONDS = 600;
export const MAX_SET_WEIGHT_KG = 500;
export const MAX_OWNED_WEIGHTS = 30;
export const MAX_SETS_PER_MOVE = 40;
export const MAX_MOVES_PER_SET_LOG = 60;

/** How far ahead a goal's date can lie. */
export const MAX_GOAL_DAYS = 365;
export const MIN_HEIGHT_CM = 120;
export const MAX_HEIGHT_CM = 220;

export const MAX_NOTE_LENGTH = 300;
export const MAX_PHOTOS_PER_ENTRY = 4;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const MAX_MESSAGE_LENGTH = 2_000;
export const MAX_STAFF_NOTE_LENGTH = 2_000;
export const MAX_STAFF_BIO_LENGTH = 300;
export const MAX_PENDING_REQUESTS = 50;

// These bound the size of a member's documents, far above real use.
export const MAX_FACTS_PER_DAY = 400;
export const MAX_ATTEMPTED_ITEMS_PER_DAY = 30;
export const MAX_TOGGLE_EVENTS = 2_000;
export const MAX_PLAN_EVENTS = 50;
export const MAX_GOAL_SUSPENSIONS = 10;
export const MAX_STORED_HABITS = 200;
export const MAX_HABIT_EDITS = 600;
/** Below `MAX_FACTS_PER_DAY`, which includes them, so that she can still tick and log. */
export const MAX_COUNT_CHANGES_PER_DAY = 300;
export const MAX_PROGRESS_ENTRIES_PER_YEAR = 500;
/** Bounds the number of year documents that entries from before she joined can create. */
export const MIN_PROGRESS_ENTRY_DATE = '2000-01-01';
/** Counts removed entries too. */
export const MAX_ENTRY_VERSIONS_PER_YEAR = 1_000;
/** Counts removed photos too. */
export const MAX_PHOTO_IDS_PER_YEAR = 3_000;
export const MAX_SET_LOG_BYTES_PER_YEAR = 400_000;
