import { router } from 'expo-router';

import { PregnancyStatusTag } from '@/components/coach/PregnancyStatusTag';
import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { formatProgramPosition } from '@/components/program/programText';
import { Text } from '@/components/ui/display/Text';
import { ListRow } from '@/components/ui/layout/List';
import type { RosterRow } from '@/domain/roster/types';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { describeLastActive } from './rosterText';
import { useMemberToday } from './useMemberToday';

export function MemberRow({ member }: { member: RosterRow }) {
  const today = useMemberToday(member);
  return (
    <ListRow
      leading={<PersonAvatar person={member} size={44} />}
      title={member.displayName}
      onPress={() => router.push(`/coach/members/${member.id}`)}
    >
      <Text variant="small">{describeLastActive(member.lastActiveDate, today)}</Text>
      <Text variant="small" color="muted">
        {joinDetails(
          t('coach.streak', { days: member.streak }),
          member.adherencePercent !== null && t('coach.adherenceValue', { percent: member.adherencePercent }),
        )}
      </Text>
      <Text variant="small" color="muted">
        {formatProgramPosition(member.programPosition)}
      </Text>
      <PregnancyStatusTag position={member.pregnancyPosition} />
    </ListRow>
  );
}
