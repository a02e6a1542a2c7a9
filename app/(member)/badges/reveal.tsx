import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { BadgeHeader } from '@/components/badges/BadgeHeader';
import { Button } from '@/components/ui/controls/Button';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useBadgeGallery } from '@/hooks/member/useBadgeGallery';
import { t } from '@/locales';

/** Shows the earned badges in the comma-separated `ids` parameter, one at a time. */
export default function BadgeRevealScreen() {
  const { ids = '' } = useLocalSearchParams();
  const { earned } = useBadgeGallery();
  const [index, setIndex] = useState(0);
  const statuses = String(ids)
    .split(',')
    .flatMap((id) => earned.find(({ badge }) => badge.id === id) ?? []);
  const status = statuses[index];
  if (!status) return <NotFoundScreen />;

  const total = statuses.length;
  const positionText = total > 1 ? t('badges.position', { position: index + 1, total }) : undefined;
  const footer = (
    <>
      {index + 1 < total ? (
        <Button key="next" label={t('badges.showNext')} isRepeatable onPress={() => setIndex(index + 1)} />
      ) : (
        <Button key="close" label={t('common.continue')} onPress={() => router.back()} />
      )}
      <Button
        label={t('badges.seeAll')}
        variant="plain"
        size="compact"
        onPress={() => router.dismissTo('/badges')}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('badges.revealTitle', { count: total })} subtitle={positionText} />}
      footer={footer}
    >
      <View aria-live="polite" className="grow justify-center">
        <BadgeHeader key={status.badge.id} status={status} />
      </View>
    </Screen>
  );
}
