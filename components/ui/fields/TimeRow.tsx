import { TimeField, type TimeFieldProps } from './TimeField';
import { ListRow } from '../layout/List';

export function TimeRow(props: TimeFieldProps) {
  return <ListRow title={props.label} trailing={<TimeField {...props} />} />;
}
