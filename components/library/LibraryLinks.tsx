import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { IconSquare } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { t } from '@/locales';

export function LibraryLinks() {
  return (
    <ListGroup>
      <ListRow
        leading={<IconSquare icon={GraduationCap} accent="streak" size={32} />}
        title={t('library.masterClasses')}
        onPress={() => router.push('/master-classes')}
      />
    </ListGroup>
  );
}
