import { useLocalSearchParams } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo } from 'react';
import { View } from 'react-native';

import { formatSet, formatSets } from '@/components/sets/setText';
import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { CardList } from '@/components/ui/layout/CardList';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findMoveRecords, listRecordSessions, type MoveRecords } from '@/domain/progression/records';
import type { MoveSession } from '@/domain/sets/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

import { MoveChart } from './MoveChart';
import { NoRecordsState } from './NoRecordsState';

function RecordRows({ records: { bestSet, highestAmountSet, measure } }: { records: MoveRecords }) {
  const units = useMember(({ profile }) => profile.units);
  return (
    <ListGroup>
      <ListRow
        leading={<IconSquare icon={Trophy} accent="streak" />}
        title={formatSet(bestSet, measure, units)}
        subtitle={joinDetails(t('progression.bestSet'), formatDate(bestSet.date, 'withYear'))}
      />
      {highestAmountSet.amount > bestSet.amount && (
        <ListRow
          leading={<IconSquare icon={Repeat} accent="calm" />}
          title={formatSet(highestAmountSet, measure, units)}
          subtitle={joinDetails(
            t(`progression.highestAmount.${measure}`),
            formatDate(highestAmountSet.date, 'withYear'),
          )}
        />
      )}
    </ListGroup>
  );
}

/** The screen with her records, chart and sessions of the move in the route's `moveId`. */
export function MoveProgress({ onOpenSession }: { onOpenSession?: (session: MoveSession) => void }) {
  const { moveId } = useLocalSearchParams<{ moveId: string }>();
  const move = useMember(({ catalog }) => catalog.moves.find(moveId));
  const progress = useMember(({ member }) => member.progress);
  const units = useMember(({ profile }) => profile.units);
  const sessions = useMemo(() => listRecordSessions(progress, moveId), [progress, moveId]);
  const records = useMemo(() => move && findMoveRecords(progress, move), [progress, move]);
  if (!move) return <NotFoundScreen />;

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={move.name} />}>
      <CardList
        header={
          records && (
            <View className="gap-4 pb-2">
              <RecordRows records={records} />
              <MoveChart records={records} sessions={sessions} />
              <Text role="heading" aria-level={2} variant="subheading">
                {t('progression.sessions')}
              </Text>
            </View>
          )
        }
        items={[...sessions].reverse()}
        getKey={({ date, logId }) => `${date}/${logId}`}
        renderRow={(session) => (
          <ListRow
            title={formatDate(session.date, 'withYear')}
            subtitle={formatSets(session, units)}
            onPress={onOpenSession && (() => onOpenSession(session))}
          />
        )}
        emptyState={<NoRecordsState />}
      />
    </Screen>
  );
}
