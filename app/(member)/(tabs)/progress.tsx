import { ProgressLinks } from '@/components/progress/ProgressLinks';
import { TabHeader } from '@/components/shell/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/locales';

export default function ProgressScreen() {
  return (
    <Screen hasTabBar header={<TabHeader title={t('common.tabs.progress')} />}>
      <ProgressLinks />
    </Screen>
  );
}
