import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/feedback/Sheet';
import type { Program } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import type { Summary } from '@/domain/member/types';
import { isPausedOn } from '@/domain/schedule/pauses';
import { isTodaysWorkoutDone, listSwitchLosses } from '@/domain/schedule/programSwitch';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

function describeStart(summary: Summary, today: DateKey, endsPause: boolean): string {
  const startText = t(
    isTodaysWorkoutDone(summary, today) ? 'program.switch.tomorrow' : 'program.switch.today',
  );
  if (!isPausedOn(summary, today)) return startText;
  return endsPause ? `${startText} ${t('program.switch.endsPause')}` : t('program.switch.afterPause');
}

interface ProgramSwitchSheetProps {
  program: Program;
  /** Whether the switch resumes a paused plan. */
  endsPause: boolean;
  onSwitch: () => void;
  /** Offers to save a profile change without the switch. */
  onKeepProgram?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before `program` replaces her enrollment, with what that discards and when the program begins. */
export function ProgramSwitchSheet({
  program,
  endsPause,
  onSwitch,
  onKeepProgram,
  onClose,
  children,
}: ProgramSwitchSheetProps) {
  const summary = useMember((state) => state.summary);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const actor = useMember((state) => state.actor);
  const { programId } = summary.enrollment;
  const isRestart = program.id === programId;
  const currentTitle = catalog.programs.find(programId)?.title ?? t('program.title');
  const lossTexts = listSwitchLosses(summary, today, actor).map((loss) =>
    t(`program.switch.${loss.kind}Loss`, { ...loss, title: currentTitle }),
  );

  function closeAndCall(callback: () => void): void {
    onClose();
    callback();
  }

  return (
    <Sheet
      title={t(isRestart ? 'program.restartTitle' : 'program.startTitle', { title: program.title })}
      onClose={onClose}
    >
      {children}
      {lossTexts.length > 0 && <Notice icon={RotateCcw} accent="streak" message={lossTexts.join(' ')} />}
      <Text color="muted">
        {describeStart(summary, today, endsPause)} {t('program.switch.kept')}
      </Text>
      <Button
        label={t(isRestart ? 'program.restart' : 'program.start')}
        onPress={() => closeAndCall(onSwitch)}
      />
      {onKeepProgram && (
        <Button
          variant="tinted"
          label={t(`program.switch.${actor}.keepProgram`)}
          onPress={() => closeAndCall(onKeepProgram)}
        />
      )}
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
