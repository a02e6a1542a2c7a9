import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Wind from 'lucide-react-native/icons/wind';

import { ShortcutRow } from '@/components/ui/controls/ShortcutRow';
import { t } from '@/locales';

export function LibraryLinks() {
  return (
    <ShortcutRow
      shortcuts={[
        { path: '/master-classes', icon: GraduationCap, accent: 'streak', title: t('library.masterClasses') },
        { path: '/meditations', icon: Wind, accent: 'calm', title: t('meditation.listTitle') },
      ]}
    />
  );
}
