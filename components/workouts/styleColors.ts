import type { WorkoutStyle } from '@/domain/catalog/vocabulary';

/** Drawn over illustrations, which are the same in both colour schemes. */
export const STYLE_COLORS: Record<WorkoutStyle, string> = {
  toning: '#B8324B',
  sculpting: '#B0457F',
  strength: '#22509E',
  dumbbell: '#44566C',
  barre: '#7A2FB0',
  danceCardio: '#B5179E',
  kickboxing: '#C62817',
  hiit: '#B94E00',
  tabata: '#8F6A00',
  walking: '#4F7A12',
  yoga: '#1B7A4B',
  stretching: '#08768A',
  meditation: '#5B4BB0',
  pregnancy: '#9C5A3C',
  postnatal: '#2B6FB8',
};
