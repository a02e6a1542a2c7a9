import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';

import { IconSquare } from '@/components/ui/display/Icon';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { t } from '@/locales';

export function GymGuideLink() {
  return (
    <Card>
      <ListRow
        leading={<IconSquare icon={BookOpen} accent="done" />}
        title={t('gymGuide.link')}
        subtitle={t('gymGuide.linkHelp')}
        onPress={() => router.push('/gym-guide')}
      />
    </Card>
  );
}
