import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { findStation } from '@/domain/body/stationAlternatives';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { PlayerTool } from './PlayerTool';
import { ReplaceMoveSheet, type ReplaceMoveProps, type ReplacementCause } from './ReplaceMoveSheet';

export function ReplaceMoveTools({ onOpen, ...sheetProps }: ReplaceMoveProps & { onOpen: () => void }) {
  const move = useMember(({ catalog }) => catalog.moves.find(sheetProps.exercise.moveId));
  const [cause, setCause] = useState<ReplacementCause>();

  function openSheet(newCause: ReplacementCause): void {
    onOpen();
    setCause(newCause);
  }

  return (
    <>
      <PlayerTool icon={Repeat} label={t('body.replace')} onPress={() => openSheet('preference')} />
      {move && findStation(move) && (
        <PlayerTool icon={Users} label={t('player.machineTaken')} onPress={() => openSheet('stationTaken')} />
      )}
      {cause && <ReplaceMoveSheet {...sheetProps} cause={cause} onClose={() => setCause(undefined)} />}
    </>
  );
}
