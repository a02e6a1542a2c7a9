import { router } from 'expo-router';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { isPlanEndCelebrated } from '@/domain/pregnancy/gentlePlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

/** Takes the workout's place after her program's last day, and leads to its results and what can follow it. */
export function ProgramEndCard() {
  const isCelebrated = useMember(({ summary }) => isPlanEndCelebrated(summary));
  const title = useMember(
    ({ summary, catalog }) => catalog.programs.find(summary.enrollment.programId)?.title,
  );
  return (
    <Card className="gap-1 p-4">
      <Text role="heading" aria-level={2} variant="subheading">
        {isCelebrated
          ? t('program.completeTitle', { title: title ?? t('program.title') })
          : t('pregnancy.ended.title')}
      </Text>
      <Text variant="small" color="muted">
        {t(isCelebrated ? 'program.completeMessage' : 'pregnancy.ended.message')}
      </Text>
      <Button label={t('today.chooseNext')} className="mt-2" onPress={() => router.push('/program')} />
    </Card>
  );
}
