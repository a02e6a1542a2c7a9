import { router } from 'expo-router';

import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { WatchedTag } from '@/components/workouts/WatchedTag';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function MasterClassesScreen() {
  const catalog = useMember((state) => state.catalog);
  return (
    <Screen header={<ScreenHeader title={t('library.masterClasses')} />}>
      <Text color="muted">{t('library.masterClassesIntro')}</Text>
      {catalog.moves.list().map(({ id, name, masterClassId }) => {
        const masterClass = masterClassId ? catalog.workouts.find(masterClassId) : undefined;
        return (
          masterClass && (
            <Section key={id} title={name}>
              <Card>
                <WorkoutRow workout={masterClass} onPress={() => router.push(`/workouts/${masterClass.id}`)}>
                  <WatchedTag masterClassId={masterClass.id} />
                </WorkoutRow>
              </Card>
            </Section>
          )
        );
      })}
    </Screen>
  );
}
