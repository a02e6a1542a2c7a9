import { Tag } from '@/components/ui/display/Tag';
import type { Profile } from '@/domain/member/profile';
import { t } from '@/locales';

export function PregnancyStatusTag({ profile: { pregnancyStatus } }: { profile: Profile }) {
  if (pregnancyStatus === 'none') return null;
  return <Tag accent="streak" label={t(`terms.pregnancyStatus.${pregnancyStatus}`)} />;
}
