import { CoachedMember } from '@/components/coach/CoachedMember';
import { getPhotoContext } from '@/components/photos/photoText';
import { EntryList } from '@/components/progress/EntryList';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { t } from '@/locales';
import { useMemberStore } from '@/stores/member.store';

export default function CoachedEntriesScreen() {
  const isTrainer = useMemberStore(({ account }) => account?.staff?.specialty === 'trainer');
  return (
    <CoachedMember>
      <Screen isScrollable={false} header={<ScreenHeader title={t('progress.entries', getPhotoContext())} />}>
        <EntryList hasPhotos={isTrainer} />
      </Screen>
    </CoachedMember>
  );
}
