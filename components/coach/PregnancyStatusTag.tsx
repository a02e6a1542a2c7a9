import { describeStageWeek } from '@/components/pregnancy/stageText';
import { Tag } from '@/components/ui/display/Tag';
import type { DateKey } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import { t } from '@/locales';

export function PregnancyStatusTag({ summary, today }: { summary: Summary; today: DateKey }) {
  const profile = getDayProfile(summary, today);
  const { pregnancyStatus } = profile;
  if (pregnancyStatus === 'none') return null;
  return (
    <Tag
      accent="streak"
      label={describeStageWeek(profile) ?? t(`terms.pregnancyStatus.${pregnancyStatus}`)}
    />
  );
}
