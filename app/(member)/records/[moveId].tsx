import { router } from 'expo-router';

import { MoveProgress } from '@/components/progression/MoveProgress';

export default function MoveProgressScreen() {
  return (
    <MoveProgress
      onOpenSession={({ date, logId }) => router.push({ pathname: '/sets', params: { date, logId } })}
    />
  );
}
