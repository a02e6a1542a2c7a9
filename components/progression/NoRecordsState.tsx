import Dumbbell from 'lucide-react-native/icons/dumbbell';

import { EmptyState } from '@/components/ui/feedback/States';
import { t } from '@/locales';

export function NoRecordsState() {
  return (
    <EmptyState
      icon={Dumbbell}
      title={t('progression.noRecords')}
      message={t('progression.noRecordsMessage')}
    />
  );
}
