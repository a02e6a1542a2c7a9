import { ListRow } from '../layout/List';
import { TimeField, type TimeFieldProps } from './TimeField';

export function TimeRow(props: TimeFieldProps) {
  return <ListRow title={props.label} trailing={<TimeField {...props} />} />;
}
