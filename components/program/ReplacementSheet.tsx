import { Text } from '@/components/ui/display/Text';
import type { Replacement } from '@/domain/schedule/reassignment';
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
  return (
    <ProgramSwitchSheet
      program={program}
      endsPause={false}
      onSwitch={() => onSave({ keepsProgram: false })}
      onKeepProgram={isOptional ? () => onSave({ keepsProgram: true }) : undefined}
      onClose={onClose}
    >
      <Text color="muted">{t(isOptional ? 'program.switch.betterMatch' : 'program.switch.required')}</Text>
    </ProgramSwitchSheet>
  );
}
