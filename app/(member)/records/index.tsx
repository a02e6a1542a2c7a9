import { RecordList } from '@/components/progression/RecordList';

export default function RecordsScreen() {
  return <RecordList recordsPath="/records" />;
}
