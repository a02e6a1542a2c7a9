import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { LatestWatchMatchNotice } from '@/components/activity/WatchMatchNotice';
import { GoalCard } from '@/components/goal/GoalCard';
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
      <UploadNotice />
      <GoalCard />
      <ProgressCharts emptyTitle={t('progress.empty')}>
        <Button icon={Plus} label={t('progress.logEntry')} onPress={() => router.push('/entries/edit')} />
        <ProgressLinks />
      </ProgressCharts>
      <RecentRecords recordsPath="/records" />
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
