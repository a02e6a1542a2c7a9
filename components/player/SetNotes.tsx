import { View } from 'react-native';

import { describeSuggestion } from '@/components/progression/suggestionText';
import { formatSets } from '@/components/sets/setText';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import type { PlannedSet } from '@/domain/player/setEntries';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface SetNotesProps {
  set: PlannedSet;
  onReplace: (moveId: string) => void;
}

/** What she did last time, and on a move's first set the reason for the suggested values. */
export function SetNotes({ set: { number, suggestion, lastSession }, onReplace }: SetNotesProps) {
  const units = useMember(({ profile }) => profile.units);
  const previousMove = useMember(({ catalog }) =>
    suggestion.previousMoveId ? catalog.moves.find(suggestion.previousMoveId) : undefined,
  );
  const reason = number === 1 ? describeSuggestion(suggestion, units) : null;

  return (
    <View className="gap-0.5">
      {lastSession && (
        <Text variant="label" className="text-center">
          {t('sets.lastTime', { sets: formatSets(lastSession, units) })}
        </Text>
      )}
      {reason && (
        <Text variant="small" color="muted" className="text-center">
          {reason}
        </Text>
      )}
      {previousMove && (
        <Button
          variant="plain"
          size="compact"
          label={t('sets.stayWith', { name: previousMove.name })}
          onPress={() => onReplace(previousMove.id)}
        />
      )}
    </View>
  );
}
