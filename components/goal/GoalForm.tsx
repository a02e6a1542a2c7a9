import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { DateRow } from '@/components/ui/fields/DateRow';
import { FieldError } from '@/components/ui/fields/TextField';
import { Card } from '@/components/ui/layout/Card';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { addDays } from '@/domain/dates';
import { createSaveGoalAction } from '@/domain/goal/draft';
import type { GoalSubject } from '@/domain/goal/schema';
import { MAX_GOAL_DAYS } from '@/domain/limits';
import { useGoalForm } from '@/hooks/forms/useGoalForm';
import { useMember } from '@/hooks/member/useMember';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { useReturnToTab } from '@/hooks/navigation/useReturnToTab';
import { t } from '@/locales';

import { EndGoalButton } from './EndGoalButton';
import { describePace, describeViolation, formatNearestValidValue, getSubjectName } from './goalText';
import { GoalValueFields } from './GoalValueFields';

export function GoalForm({ subject }: { subject: GoalSubject }) {
  const member = useMember((state) => state.member);
  const today = useMember((state) => state.today);
  const catalog = useMember((state) => state.catalog);
  const dispatch = useMember((state) => state.dispatch);
  const { units } = member.summary.profile;
  const { form, draft, settings, violation, applyNearestValidValue } = useGoalForm(subject);
  const { isDirty, isSubmitted, isSubmitting, submitCount } = form.formState;
  const { field: dateField } = useController({ control: form.control, name: 'targetDate' });
  const scrollRef = useRef<ScrollView>(null);
  const navigateWhenFocused = useNavigateWhenFocused();
  const returnToTab = useReturnToTab();
  // Saving a different goal on a screen above this one closes both.
  const guard = useLeaveGuard(useIsFocused() && isDirty && !isSubmitting);

  const shownViolation = isSubmitted ? violation : undefined;
  const errorField = shownViolation?.field;
  const errorMessage = settings && shownViolation && describeViolation(shownViolation, settings, units);
  const nearest = shownViolation && formatNearestValidValue(shownViolation, subject.kind, units);
  const nearestButton = shownViolation && nearest !== undefined && (
    <Button
      variant="tinted"
      size="compact"
      className="self-start"
      label={t('goal.form.useNearest', { nearest })}
      onPress={() => applyNearestValidValue(shownViolation)}
    />
  );
  const paceText = settings && !violation ? describePace(settings, today, units) : undefined;

  useEffect(() => {
    if (errorField) scrollRef.current?.scrollToEnd();
  }, [errorField, submitCount]);

  function closeScreen(): void {
    guard.allowLeaving();
    navigateWhenFocused(() => returnToTab('/progress'));
  }

  const submit = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    if (!violation && (await dispatch(createSaveGoalAction(member, values, today)))) closeScreen();
  });

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={t(`goal.kinds.${subject.kind}.title`)}
          subtitle={subject.kind === 'lift' ? getSubjectName(subject, catalog) : undefined}
        />
      }
      footer={<Button label={t('goal.form.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      {draft.isReplacement && <Text color="muted">{t('goal.replaces')}</Text>}
      <GoalValueFields
        control={form.control}
        subject={subject}
        draft={draft}
        targetError={errorField === 'targetValue' ? errorMessage : undefined}
      />
      {errorField === 'targetValue' && nearestButton}
      <Card>
        <DateRow
          label={t('goal.form.targetDate')}
          date={dateField.value}
          today={today}
          minDate={addDays(today, 1)}
          maxDate={addDays(today, MAX_GOAL_DAYS)}
          onChange={dateField.onChange}
        />
      </Card>
      {errorField === 'targetDate' && (
        <>
          <FieldError message={errorMessage} />
          {nearestButton}
        </>
      )}
      {paceText !== undefined && <Text color="muted">{paceText}</Text>}
      {draft.isChange && (
        <>
          <Button
            variant="neutral"
            label={t('goal.form.chooseAnother')}
            onPress={() => router.push('/goal')}
          />
          <EndGoalButton onEnded={closeScreen} />
        </>
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
