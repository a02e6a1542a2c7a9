import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';

interface ChartCardProps {
  title: string;
  /** A short figure beside the title. */
  latest: string;
  /** A line under the title. */
  summary?: string;
  children: ReactNode;
}

export function ChartCard({ title, latest, summary, children }: ChartCardProps) {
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
      {summary !== undefined && <Text variant="small">{summary}</Text>}
      {children}
    </Card>
  );
}
