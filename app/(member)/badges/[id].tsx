import { router, useLocalSearchParams } from 'expo-router';

import { BadgeGrid } from '@/components/badges/BadgeGrid';
import { BadgeHeader } from '@/components/badges/BadgeHeader';
import { describeBadgeStatus, getProgressHint } from '@/components/badges/badgeText';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Card } from '@/components/ui/layout/Card';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { listBadgeStatuses, listTiers, type LockedBadgeStatus } from '@/domain/rewards/badgeGallery';
import { useBadgeGallery } from '@/hooks/member/useBadgeGallery';
import { t } from '@/locales';

function ProgressCard({ status }: { status: LockedBadgeStatus }) {
  const progressText = describeBadgeStatus(status);
  return (
    <Card className="gap-2 p-4">
      <Text variant="subheading">{progressText}</Text>
      <ProgressBar label={progressText} accent="streak" ratio={status.value / status.badge.threshold} />
      <Text variant="small" color="muted">
        {getProgressHint(status)}
      </Text>
    </Card>
  );
}

export default function BadgeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const gallery = useBadgeGallery();
  const status = listBadgeStatuses(gallery).find(({ badge }) => badge.id === id);
  if (!status) return <NotFoundScreen />;

  const otherTiers = listTiers(gallery, status.badge.rule).filter((tier) => tier !== status);
  return (
    <Screen key={id} header={<ScreenHeader />}>
      <BadgeHeader status={status} />
      {status.state === 'locked' && <ProgressCard status={status} />}
      {otherTiers.length > 0 && (
        <Section title={t('badges.otherTiers')}>
          <BadgeGrid statuses={otherTiers} onSelect={(tierId) => router.setParams({ id: tierId })} />
        </Section>
      )}
    </Screen>
  );
}
