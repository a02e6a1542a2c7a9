import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup, ListRow } from '@/components/ui/List';
import { goBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import type { Program } from '@/domain/catalog/schema';
import { isPausedOn } from '@/domain/schedule/enrollment';
import { rankPrograms } from '@/domain/schedule/programRanking';
import { useMember } from '@/hooks/useMember';
import { useSession } from '@/hooks/useSession';
import { t } from '@/locales';

import { describeProgram } from './programText';

export function ProgramChooser() {
  const { summary, profile, catalog, today, dispatch } = useMember();
  const startsAfterPause = useSession().account?.role === 'coach' && isPausedOn(summary, today);
  const [chosenProgram, setChosenProgram] = useState<Program>();

  async function startProgram(programId: string): Promise<void> {
    if (await dispatch({ type: 'startProgram', programId })) goBack();
  }

  return (
    <Screen header={<ScreenHeader title={t('program.chooseTitle')} />}>
      <ListGroup>
        {rankPrograms(catalog, profile).map((program, rank) => {
          const isCurrent = program.id === summary.enrollment.programId;
          return (
            <ListRow
              key={program.id}
              title={program.title}
              subtitle={describeProgram(program)}
              onPress={() => setChosenProgram(program)}
            >
              {(isCurrent || rank === 0) && (
                <Tag
                  accent={isCurrent ? 'primary' : 'done'}
                  label={t(isCurrent ? 'program.current' : 'program.bestMatch')}
                />
              )}
            </ListRow>
          );
        })}
      </ListGroup>
      {chosenProgram && (
        <ConfirmSheet
          title={t('program.startTitle', { title: chosenProgram.title })}
          message={`${chosenProgram.description}\n\n${t(startsAfterPause ? 'program.startAfterPauseMessage' : 'program.startMessage')}`}
          confirmLabel={t('program.start')}
          onConfirm={() => startProgram(chosenProgram.id)}
          onClose={() => setChosenProgram(undefined)}
        />
      )}
    </Screen>
  );
}
