import { useLocalSearchParams } from 'expo-router';

import { CoachedMember } from '@/components/coach/CoachedMember';
import { RecordList } from '@/components/progression/RecordList';

export default function CoachedRecordsScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <CoachedMember>
      <RecordList recordsPath={`/coach/members/${id}/records`} />
    </CoachedMember>
  );
}
