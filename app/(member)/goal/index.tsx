import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';

import { getSuspensionContext } from '@/components/goal/goalText';
import { LiftSheet } from '@/components/goal/LiftSheet';
import { openGoalForm } from '@/components/goal/openGoalForm';
import { IconSquare } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { GOAL_KINDS } from '@/domain/goal/schema';
import { isGoalKindSuspended } from '@/domain/goal/suspension';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const KIND_ICONS = {
  workouts: { icon: CalendarCheck, accent: 'primary' },
  lift: { icon: Dumbbell, accent: 'streak' },
  waistCm: { icon: Ruler, accent: 'calm' },
  hipsCm: { icon: Ruler, accent: 'calm' },
  weightKg: { icon: Gauge, accent: 'done' },
} as const;

export default function GoalChooserScreen() {
  const kinds = useMember(({ summary, today }) =>
    GOAL_KINDS.filter((kind) => !isGoalKindSuspended(kind, summary, today)),
  );
  const suspensionContext = useMember(({ summary }) => getSuspensionContext(summary));
  const hasGoal = useMember(({ summary }) => summary.goal !== null);
  const [isChoosingLift, setIsChoosingLift] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('goal.set')} />}>
      <PageIntro title={t('goal.question')} message={hasGoal ? t('goal.replaces') : undefined} />
      <ListGroup>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            leading={<IconSquare {...KIND_ICONS[kind]} />}
            title={t(`goal.kinds.${kind}.name`)}
            subtitle={t(`goal.kinds.${kind}.hint`)}
            onPress={() => (kind === 'lift' ? setIsChoosingLift(true) : openGoalForm({ kind }))}
          />
        ))}
      </ListGroup>
      {kinds.length < GOAL_KINDS.length && (
        <Text color="muted">{t('goal.kindsSuspended', suspensionContext)}</Text>
      )}
      <Text variant="small" color="muted">
        {t('goal.privacy')}
      </Text>
      {isChoosingLift && <LiftSheet onClose={() => setIsChoosingLift(false)} />}
    </Screen>
  );
}
