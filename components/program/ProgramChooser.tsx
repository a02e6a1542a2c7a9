import { router } from 'expo-router';
import { useState } from 'react';

import { Tag } from '@/components/ui/display/Tag';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import type { Program } from '@/domain/catalog/schema';
import { listProgramsAfterRecovery } from '@/domain/pregnancy/ordinaryPrograms';
import { rankPrograms } from '@/domain/schedule/programRanking';
import { useMember } from '@/hooks/member/useMember';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';

import { describeProgram } from './programText';
import { StartProgramSheet } from './StartProgramSheet';

export function ProgramChooser() {
  const currentProgramId = useMember(({ summary }) => summary.enrollment.programId);
  const profile = useMember((state) => state.profile);
  const catalog = useMember((state) => state.catalog);
  const programsAfterRecovery = useMember(({ actor, summary, today }) =>
    actor === 'member' ? listProgramsAfterRecovery(summary, today, catalog) : [],
  );
  const navigateWhenFocused = useNavigateWhenFocused();
  const [chosenProgram, setChosenProgram] = useState<Program>();

  return (
    <Screen header={<ScreenHeader title={t('program.chooseTitle')} />}>
      <ListGroup>
        {[...programsAfterRecovery, ...rankPrograms(catalog, profile)].map((program, rank) => {
          const isCurrent = program.id === currentProgramId;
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
        <StartProgramSheet
          program={chosenProgram}
          onStarted={() => navigateWhenFocused(router.back)}
          onClose={() => setChosenProgram(undefined)}
        />
      )}
    </Screen>
  );
}
