import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { getPhotoContext } from '@/components/photos/photoText';
import { UploadNotice } from '@/components/photos/UploadNotice';
import { EntryList } from '@/components/progress/EntryList';
import { Button } from '@/components/ui/controls/Button';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { t } from '@/locales';

export default function EntriesScreen() {
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('progress.entries', getPhotoContext())} />}
      footer={
        <>
          <UploadNotice />
          <Button icon={Plus} label={t('progress.logEntry')} onPress={() => router.push('/entries/edit')} />
        </>
      }
    >
      <EntryList hasPhotos onOpen={(id) => router.push({ pathname: '/entries/edit', params: { id } })} />
    </Screen>
  );
}
