import { useLocalSearchParams } from 'expo-router';
import Dumbbell from 'lucide-react-native/icons/dumbbell';

import { SetLogEditor } from '@/components/sets/SetLogEditor';
import { EmptyState } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findEditableSetLog } from '@/domain/sets/setLogEditing';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

export default function SetsScreen() {
  const { date, logId } = useLocalSearchParams<{ date: string; logId: string }>();
  const setLog = useMember(({ member, catalog }) => findEditableSetLog(member, date, logId, catalog));
  return (
    <Screen
      header={<ScreenHeader title={t('sets.title')} subtitle={setLog && formatDate(setLog.date, 'long')} />}
    >
      {setLog ? (
        <SetLogEditor setLog={setLog} />
      ) : (
        <EmptyState icon={Dumbbell} title={t('sets.emptyTitle')} message={t('sets.emptyMessage')} />
      )}
    </Screen>
  );
}
