import { CoachedMember } from '@/components/coach/CoachedMember';
import { EntryList } from '@/components/progress/EntryList';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useSession } from '@/hooks/account/useSession';
import { t } from '@/locales';

export default function CoachedEntriesScreen() {
  const isTrainer = useSession().account?.staff?.specialty === 'trainer';
  return (
    <CoachedMember>
      <Screen isScrollable={false} header={<ScreenHeader title={t('progress.entries')} />}>
        <EntryList hasPhotos={isTrainer} />
      </Screen>
    </CoachedMember>
  );
}
