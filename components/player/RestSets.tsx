import { clsx } from 'clsx';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { formatSet } from '@/components/sets/setText';
import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { CARD_CLASSES } from '@/components/ui/layout/Card';
import { getSetValues, isSetCompleted, type PlannedSet, type SetEntry } from '@/domain/player/setEntries';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface SetEditing {
  entries: SetEntry[];
  onEdit: (set: PlannedSet) => void;
}

function SetTile({ label, set, entries, onEdit }: SetEditing & { label: string; set: PlannedSet }) {
  const units = useMember(({ profile }) => profile.units);
  return (
    <Pressable
      role="button"
      onPress={() => onEdit(set)}
      className={clsx(CARD_CLASSES, 'min-h-14 flex-1 justify-center px-3 py-2 active:opacity-60')}
    >
      <View className="flex-row items-center justify-between gap-1">
        <Text variant="tag" color="muted" className="shrink">
          {label}
        </Text>
        <Icon icon={Pencil} color="muted" size={14} />
      </View>
      <Text variant="subheading">{formatSet(getSetValues(entries, set), set.measure, units)}</Text>
    </Pressable>
  );
}

interface RestSetsProps extends SetEditing {
  previousSet: PlannedSet | undefined;
  nextSet: PlannedSet | undefined;
}

/** Lets her correct the set before a rest, and prepare the one after it. */
export function RestSets({ previousSet, nextSet, ...editing }: RestSetsProps) {
  const loggedSet = previousSet && isSetCompleted(editing.entries, previousSet) ? previousSet : undefined;
  if (!loggedSet && !nextSet) return null;
  return (
    <View className="flex-row gap-2">
      {loggedSet && <SetTile label={t('sets.logged')} set={loggedSet} {...editing} />}
      {nextSet && <SetTile label={t('sets.next')} set={nextSet} {...editing} />}
    </View>
  );
}
