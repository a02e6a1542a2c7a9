import { router } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import { useState } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Text } from '@/components/ui/display/Text';
import { EmptyState } from '@/components/ui/feedback/States';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import type { Person } from '@/domain/community/publicRows';
import { getWeekStart } from '@/domain/dates';
import { useTopRows } from '@/hooks/community/useLeaderboard';
import { usePeerProgramId } from '@/hooks/community/useVisibility';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

import { OwnStanding } from './OwnStanding';
import { VisibilityNotice } from './VisibilityNotice';

const PERIODS = ['week', 'allTime'] as const;
const SCOPES = ['global', 'program'] as const;

export type OpenPerson = (person: Person & { id: string }) => void;

export function Leaderboard({ onOpen }: { onOpen: OpenPerson }) {
  const today = useMember((state) => state.today);
  const programId = usePeerProgramId();
  const userId = useAuthStore(selectUserId);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('week');
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('global');
  const board = {
    programId: scope === 'program' ? programId : null,
    weekStart: period === 'week' ? getWeekStart(today) : null,
  };
  const topRows = useTopRows(board);

  return (
    <>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <ChipGroup
          isLabelHidden
          label={t('community.period')}
          options={PERIODS}
          selection={period}
          getLabel={(option) => t(`community.periods.${option}`)}
          onPress={setPeriod}
        />
        <ChipGroup
          isLabelHidden
          label={t('community.scope')}
          options={SCOPES}
          selection={scope}
          getLabel={(option) => t(`community.scopes.${option}`)}
          onPress={setScope}
        />
      </View>
      <OwnStanding board={board} topRows={topRows.data} />
      <VisibilityNotice isProgramList={scope === 'program'} />
      <RemoteContent remote={topRows}>
        {(rows) =>
          rows.length === 0 ? (
            <EmptyState
              icon={Medal}
              title={t('community.emptyBoard')}
              message={t('community.emptyBoardMessage')}
            />
          ) : (
            <ListGroup>
              {rows.map((row) => (
                <ListRow
                  key={row.id}
                  leading={
                    <>
                      <Text
                        variant="strong"
                        color={row.rank <= 3 ? 'streak' : 'muted'}
                        className="min-w-6 text-center"
                      >
                        {row.rank}
                      </Text>
                      <PersonAvatar person={row} size={36} />
                    </>
                  }
                  title={row.id === userId ? t('community.you', { name: row.displayName }) : row.displayName}
                  hasChevron={false}
                  titleColor={row.id === userId ? 'primary' : 'text'}
                  value={t('community.points', { count: row.points })}
                  onPress={row.id === userId ? () => router.push('/points') : () => onOpen(row)}
                />
              ))}
            </ListGroup>
          )
        }
      </RemoteContent>
    </>
  );
}
