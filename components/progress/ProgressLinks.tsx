import Award from 'lucide-react-native/icons/award';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Sprout from 'lucide-react-native/icons/sprout';

import { ShortcutRow } from '@/components/ui/controls/ShortcutRow';
import { t } from '@/locales';

export function ProgressLinks() {
  return (
    <ShortcutRow
      shortcuts={[
        { path: '/habits', icon: Sprout, accent: 'done', title: t('habits.title') },
        { path: '/badges', icon: Award, accent: 'streak', title: t('badges.title') },
        { path: '/reviews', icon: NotebookText, accent: 'calm', title: t('review.listTitle') },
      ]}
    />
  );
}
