import CircleCheck from 'lucide-react-native/icons/circle-check';

import { Tag } from '@/components/ui/display/Tag';
import { listWatchedMasterClassIds } from '@/domain/library/masterClasses';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Renders nothing until she has watched the master class. */
export function WatchedTag({ masterClassId }: { masterClassId: string }) {
  const isWatched = useMember(({ member, catalog }) =>
    listWatchedMasterClassIds(member, catalog).includes(masterClassId),
  );
  return isWatched && <Tag icon={CircleCheck} accent="done" label={t('masterClass.watched')} />;
}
