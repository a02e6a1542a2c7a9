import { Text } from '@/components/ui/display/Text';
import type { Replacement } from '@/domain/schedule/reassignment';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { ProgramSwitchSheet } from './ProgramSwitchSheet';

interface ReplacementSheetProps {
  replacement: Replacement;
  onSave: (choice: { keepsProgram: boolean }) => void;
  onClose: () => void;
}

/** Asks before a profile change replaces her program. */
export function ReplacementSheet({
  replacement: { program, isOptional },
  onSave,
  onClose,
}: ReplacementSheetProps) {
  const actor = useMember((state) => state.actor);
  return (
    <ProgramSwitchSheet
      program={program}
      endsPause={false}
      onSwitch={() => onSave({ keepsProgram: false })}
      onKeepProgram={isOptional ? () => onSave({ keepsProgram: true }) : undefined}
      onClose={onClose}
    >
      <Text color="muted">{t(`program.switch.${actor}.${isOptional ? 'betterMatch' : 'required'}`)}</Text>
    </ProgramSwitchSheet>
  );
}
