import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';

export function ChartCard({
  title,
  latest,
  children,
}: {
  title: string;
  latest: string;
  children: ReactNode;
}) {
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        <Text variant="label" color="muted">
          {latest}
        </Text>
      </View>
      {children}
    </Card>
  );
}
