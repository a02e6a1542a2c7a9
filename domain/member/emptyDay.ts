import type { Day, DayFacts } from './types';
import type { DateKey } from '../dates';

const EMPTY_FACTS: DayFacts = {
  ticks: [],
  countChanges: [],
  workoutLogs: [],
  watchRecords: [],
  matchAnswers: [],
  meditationLogs: [],
  minuteCorrections: [],
  effortRatings: [],
  removedLogIds: [],
  mealChoices: [],
  mealSkips: [],
};

export function createEmptyDay(date: DateKey): Day {
  return {
    date,
    items: [],
    emptyMealSlots: [],
    facts: EMPTY_FACTS,
    pickedUpIds: [],
    workoutLogs: [],
    meditationLogs: [],
    points: 0,
  };
}
