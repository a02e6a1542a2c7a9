import { router } from 'expo-router';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { describeProgramPosition } from '@/components/program/programText';
import { ListRow } from '@/components/ui/layout/List';
import type { Person } from '@/domain/community/publicRows';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { getAdherencePercent } from '@/domain/schedule/programOverview';
import { useCoachedSummary } from '@/hooks/coach/useCoaching';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { PregnancyStatusTag } from './PregnancyStatusTag';

function describeMemberStats({
  summary,
  today,
  firstOpenDate,
  catalog,
}: NonNullable<ReturnType<typeof useCoachedSummary>>): string {
  const percent = getAdherencePercent(summary, firstOpenDate, catalog);
  return joinDetails(
    t('coach.streak', { days: getCurrentStreak(summary, firstOpenDate) }),
    percent !== null && t('coach.adherenceValue', { percent }),
    describeProgramPosition(summary, today),
  );
}

export function MemberRow({ member }: { member: Person & { id: string } }) {
  const stats = useCoachedSummary(member.id);
  return (
    <ListRow
      leading={<PersonAvatar person={member} size={44} />}
      title={member.displayName}
      subtitle={stats ? describeMemberStats(stats) : t('common.loading')}
      onPress={() => router.push(`/coach/members/${member.id}`)}
    >
      {stats && <PregnancyStatusTag summary={stats.summary} today={stats.today} />}
    </ListRow>
  );
}
