import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Celebration } from '@/components/ui/Celebration';
import { StatGrid, StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import {
  canRestartProgram,
  findNextProgram,
  getProgramAchievements,
} from '@/domain/schedule/programOverview';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';

import { describeProgram } from './programText';

export function CompletionCard() {
  const { summary, catalog, dispatch } = useMember();
  const { programId, plannedWorkoutCount } = summary.enrollment;
  const achievements = getProgramAchievements(summary);
  const nextProgram = findNextProgram(summary, catalog);
  const title = catalog.programs.find(programId)?.title ?? t('program.title');
  const canRestart = canRestartProgram(summary, catalog) && programId !== nextProgram?.id;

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
            label={t('program.achievements.minutes')}
          />
          <StatTile
            icon={CalendarCheck}
            accent="done"
            value={achievements.activeDayCount}
            label={t('program.achievements.activeDays')}
          />
          <StatTile
            icon={Sparkles}
            accent="streak"
            value={achievements.points}
            label={t('program.achievements.points')}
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
            onPress={() => dispatch({ type: 'startProgram', programId: nextProgram.id })}
          />
          <Text variant="small" color="muted" className="text-center">
            {describeProgram(nextProgram)}
          </Text>
        </>
      )}
      {canRestart && (
        <Button
          variant="neutral"
          label={t('program.startAgain')}
          onPress={() => dispatch({ type: 'startProgram', programId })}
        />
      )}
      <Button
        variant="plain"
        size="compact"
        label={t('program.seeOthers')}
        onPress={() => router.push('/program/choose')}
      />
    </View>
  );
}
