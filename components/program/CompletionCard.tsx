import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import { PlanEndedNotice } from '@/components/pregnancy/PlanEndedNotice';
import { Button } from '@/components/ui/controls/Button';
import { Celebration } from '@/components/ui/display/Celebration';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { Text } from '@/components/ui/display/Text';
import type { Program } from '@/domain/catalog/schema';
import { isPlanEndCelebrated } from '@/domain/pregnancy/gentlePlan';
import {
  canRestartProgram,
  findNextProgram,
  getProgramAchievements,
} from '@/domain/schedule/programOverview';
import { listSwitchLosses } from '@/domain/schedule/programSwitch';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeProgram } from './programText';
import { StartProgramSheet } from './StartProgramSheet';

export function CompletionCard() {
  const summary = useMember((state) => state.summary);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const [programToConfirm, setProgramToConfirm] = useState<Program>();
  if (!isPlanEndCelebrated(summary)) return <PlanEndedNotice />;

  const { programId, plannedWorkoutCount } = summary.enrollment;
  const achievements = getProgramAchievements(summary);
  const nextProgram = findNextProgram(summary, catalog);
  const endedProgram = catalog.programs.find(programId);
  const title = endedProgram?.title ?? t('program.title');
  const canRestart = canRestartProgram(summary, catalog) && programId !== nextProgram?.id;

  function startProgram(program: Program): void {
    if (listSwitchLosses(summary, today, 'member').length > 0) setProgramToConfirm(program);
    else void dispatch({ type: 'startProgram', programId: program.id });
  }

  return (
    <View className="gap-3">
      <Celebration title={t('program.completeTitle', { title })} message={t('program.completeMessage')} />
      {achievements.activeDayCount > 0 && (
        <StatGrid>
          <StatTile
            icon={Dumbbell}
            accent="primary"
            value={achievements.workoutCount}
            label={t('program.achievements.workouts', { total: plannedWorkoutCount })}
          />
          <StatTile
            icon={Clock}
            accent="calm"
            value={achievements.minutes}
            label={t('program.achievements.minutes', { count: achievements.minutes })}
          />
          <StatTile
            icon={CalendarCheck}
            accent="done"
            value={achievements.activeDayCount}
            label={t('program.achievements.activeDays', { count: achievements.activeDayCount })}
          />
          <StatTile
            icon={Sparkles}
            accent="streak"
            value={achievements.points}
            label={t('program.achievements.points', { count: achievements.points })}
          />
        </StatGrid>
      )}
      {nextProgram && (
        <>
          <Button
            label={
              nextProgram.id === programId
                ? t('program.startAgain')
                : t('program.startNext', { title: nextProgram.title })
            }
            onPress={() => startProgram(nextProgram)}
          />
          <Text variant="small" color="muted" className="text-center">
            {describeProgram(nextProgram)}
          </Text>
        </>
      )}
      {canRestart && endedProgram && (
        <Button
          variant="neutral"
          label={t('program.startAgain')}
          onPress={() => startProgram(endedProgram)}
        />
      )}
      <Button
        variant="plain"
        size="compact"
        label={t('program.seeOthers')}
        onPress={() => router.push('/program/choose')}
      />
      {programToConfirm && (
        <StartProgramSheet program={programToConfirm} onClose={() => setProgramToConfirm(undefined)} />
      )}
    </View>
  );
}
