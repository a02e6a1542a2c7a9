import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { LatestWatchMatchNotice } from '@/components/activity/WatchMatchNotice';
import { getPhotoContext } from '@/components/photos/photoText';
import { UploadNotice } from '@/components/photos/UploadNotice';
import { HealthStatusRow } from '@/components/progress/HealthStatusRow';
import { ProgressCharts } from '@/components/progress/ProgressCharts';
import { ProgressLinks } from '@/components/progress/ProgressLinks';
import { RecentWorkouts } from '@/components/progress/RecentWorkouts';
import { RecentRecords } from '@/components/progression/RecentRecords';
import { TabHeader } from '@/components/shell/TabHeader';
import { Button } from '@/components/ui/controls/Button';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen } from '@/components/ui/layout/Screen';
import { t } from '@/locales';

export default function ProgressScreen() {
  return (
    <Screen hasTabBar header={<TabHeader title={t('common.tabs.progress')} />}>
      <ProgressLinks />
      <Button icon={Plus} label={t('progress.logEntry')} onPress={() => router.push('/entries/edit')} />
      <UploadNotice />
      <RecentRecords recordsPath="/records" />
      <ProgressCharts emptyTitle={t('progress.empty')} />
      <LatestWatchMatchNotice />
      <RecentWorkouts maxCount={3} />
      <ListGroup>
        <ListRow title={t('progress.history')} onPress={() => router.push('/history')} />
        <ListRow title={t('progress.entries', getPhotoContext())} onPress={() => router.push('/entries')} />
      </ListGroup>
      <HealthStatusRow />
    </Screen>
  );
}
