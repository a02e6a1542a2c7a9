import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { FormField } from '@/components/ui/fields/FormField';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { getHabitSettings } from '@/domain/habits/memberHabits';
import { habitPlanSchema, type HabitPlan } from '@/domain/habits/plan';
import type { HabitGoal } from '@/domain/habits/settings';
import type { MemberHabit } from '@/domain/habits/types';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { describeCue } from './habitText';

interface HabitPlanSheetProps {
  habitId: string;
  goalKind: HabitGoal['kind'];
  plan: HabitPlan;
  onClose: () => void;
}

function HabitPlanSheet({ habitId, goalKind, plan, onClose }: HabitPlanSheetProps) {
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const examples = catalog.habits.find(habitId);
  const { control, handleSubmit, formState } = useSchemaForm(habitPlanSchema, plan);
  const submit = handleSubmit(async (newPlan) => {
    if (await dispatch({ type: 'setHabitPlan', habitId, plan: newPlan })) onClose();
  });

  return (
    <Sheet
      title={t('habits.plan.title')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      <FormField
        control={control}
        name="cue"
        autoCapitalize="none"
        label={t('habits.plan.cueLabel')}
        placeholder={examples?.exampleCue ?? t('habits.plan.cueExample')}
      />
      <FormField
        control={control}
        name="routine"
        autoCapitalize="none"
        label={t('habits.plan.routineLabel')}
        placeholder={examples?.exampleRoutine}
      />
      <FormField
        control={control}
        name="fallback"
        autoCapitalize="none"
        label={t('habits.plan.fallbackLabel')}
        placeholder={t(`habits.plan.fallbackExample.${goalKind}`)}
      />
    </Sheet>
  );
}

export function HabitPlanSection({ habit }: { habit: MemberHabit }) {
  const goalKind = useMember(({ today }) => getHabitSettings(habit, today).goal.kind);
  const [isEditing, setIsEditing] = useState(false);
  const { cue = '', routine = '', fallback = '' } = habit.plan ?? {};
  const sentence = [cue && describeCue(cue), routine && t('habits.plan.routine', { routine })]
    .filter(Boolean)
    .join(', ');
  const hasPlan = sentence !== '' || fallback !== '';

  return (
    <Section
      title={t('habits.plan.title')}
      action={{
        label: t(hasPlan ? 'habits.plan.edit' : 'habits.plan.make'),
        onPress: () => setIsEditing(true),
      }}
    >
      <Card className="gap-1 p-4">
        {sentence ? <Text variant="strong">{`${sentence}.`}</Text> : null}
        {fallback ? <Text color="muted">{t('habits.plan.fallback', { fallback })}</Text> : null}
        {!hasPlan && (
          <Text color="muted">
            {t(goalKind === 'avoid' ? 'habits.plan.emptyToAvoid' : 'habits.plan.empty')}
          </Text>
        )}
      </Card>
      {isEditing && (
        <HabitPlanSheet
          habitId={habit.id}
          goalKind={goalKind}
          plan={{ cue, routine, fallback }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
