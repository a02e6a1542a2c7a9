import { describeStage } from '@/components/pregnancy/stageText';
import { Tag } from '@/components/ui/display/Tag';
import type { DateKey } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import { t } from '@/locales';

export function PregnancyStatusTag({ summary, today }: { summary: Summary; today: DateKey }) {
  const profile = getDayProfile(summary, today);
  const { stage, pregnancyStatus, birthDate } = profile;
  if (!stage || pregnancyStatus === 'none') return null;
  const namesBirth = birthDate !== null && stage.week > 0;
  const label =
    pregnancyStatus === 'postnatal' && !namesBirth
      ? t('terms.pregnancyStatus.postnatal')
      : describeStage(stage, profile);
  return <Tag accent="streak" label={label} />;
}
