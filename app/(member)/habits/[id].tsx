import { useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';

import { Notice } from '@/components/ui/Notice';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { NotFoundScreen } from '@/components/ui/States';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';

export default function HabitScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const habit = useMember().catalog.habits.find(id);
  if (!habit) return <NotFoundScreen />;

  return (
    <Screen header={<ScreenHeader />}>
      <PageIntro title={habit.title} message={habit.reason} />
      <Notice
        icon={Timer}
        accent="done"
        title={t('today.twoMinuteVersion')}
        message={habit.twoMinuteVersion}
      />
    </Screen>
  );
}
