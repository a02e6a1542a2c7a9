import { useState } from 'react';

import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import type { Program } from '@/domain/catalog/schema';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { ProgramPlaceNotice } from './ProgramPlaceNotice';
import { ProgramSwitchSheet } from './ProgramSwitchSheet';
import { WorkoutLevelNotice } from './WorkoutLevelNotice';

interface StartProgramSheetProps {
  program: Program;
  onStarted?: () => void;
  onClose: () => void;
}

/** Asks before starting a program that she or her coach chose. She can take the program's level with it. */
export function StartProgramSheet({ program, onStarted, onClose }: StartProgramSheetProps) {
  const profile = useMember((state) => state.profile);
  const dispatch = useMember((state) => state.dispatch);
  const isMember = useMember(({ actor }) => actor === 'member');
  const [level, setLevel] = useState(profile.level);
  const canChangeLevel = isMember && profile.pregnancyStatus === 'none' && profile.level !== program.level;

  async function startProgram(): Promise<void> {
    const isLevelSaved =
      level === profile.level ||
      (await dispatch({ type: 'updateProfile', changes: { level }, keepsProgram: true }));
    if (isLevelSaved && (await dispatch({ type: 'startProgram', programId: program.id }))) onStarted?.();
  }

  return (
    <ProgramSwitchSheet program={program} endsPause={isMember} onSwitch={startProgram} onClose={onClose}>
      <Text color="muted">{program.description}</Text>
      <ProgramPlaceNotice program={program} />
      <WorkoutLevelNotice program={program} profile={{ ...profile, level }} />
      {canChangeLevel && (
        <Card>
          <SwitchRow
            title={t('program.workoutLevel.change', { level: t(`terms.level.${program.level}`) })}
            isOn={level === program.level}
            onChange={(isOn) => setLevel(isOn ? program.level : profile.level)}
          />
        </Card>
      )}
    </ProgramSwitchSheet>
  );
}
