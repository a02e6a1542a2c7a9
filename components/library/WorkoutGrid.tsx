import { useWindowDimensions } from 'react-native';

import type { Workout } from '@/domain/catalog/schema';

import { ResultList, type ResultListProps } from './ResultList';
import { WorkoutTile } from './WorkoutTile';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

const renderWorkout = ({ item }: { item: Workout }) => <WorkoutTile workout={item} />;

export function WorkoutGrid(props: Omit<ResultListProps<Workout>, 'columnCount' | 'renderItem'>) {
  const { fontScale } = useWindowDimensions();
  const columnCount = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  return <ResultList columnCount={columnCount} renderItem={renderWorkout} {...props} />;
}
