import { router } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Sprout from 'lucide-react-native/icons/sprout';

import { IconSquare } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/List';
import { t } from '@/locales';

const LINKS = [
  { path: '/habits', icon: Sprout, accent: 'done', title: t('habits.title') },
  { path: '/badges', icon: Award, accent: 'streak', title: t('badges.title') },
  { path: '/reviews', icon: NotebookText, accent: 'calm', title: t('review.listTitle') },
] as const;

export function ProgressLinks() {
  return (
    <ListGroup>
      {LINKS.map(({ path, icon, accent, title }) => (
        <ListRow
          key={path}
          leading={<IconSquare icon={icon} accent={accent} size={32} />}
          title={title}
          onPress={() => router.push(path)}
        />
      ))}
    </ListGroup>
  );
}
