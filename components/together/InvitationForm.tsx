import { useState } from 'react';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkoutNeeds } from '@/components/workouts/workoutText';
import type { Workout } from '@/domain/catalog/schema';
import { getFirstName } from '@/domain/member/firstName';
import { getWorkoutAudience } from '@/domain/schedule/suitability';
import type { Contact } from '@/hooks/community/useCommunity';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { useReturnToTab } from '@/hooks/navigation/useReturnToTab';
import { useInvitationForm } from '@/hooks/together/useInvitationForm';
import { t } from '@/locales';

import { RadioList } from './RadioList';
import { StartTimeFields } from './StartTimeFields';

/** Sends an invitation to one of `contacts` for one of `workouts`, and then shows it on Today. */
export function InvitationForm({ contacts, workouts }: { contacts: Contact[]; workouts: Workout[] }) {
  const navigateWhenFocused = useNavigateWhenFocused();
  const returnToTab = useReturnToTab();
  const { draft, updateDraft, task } = useInvitationForm(
    { otherId: contacts.length === 1 ? contacts[0]?.id : undefined, workoutId: workouts[0]?.id },
    () => navigateWhenFocused(() => returnToTab('/')),
  );
  const [isConfirmingDisclosure, setIsConfirmingDisclosure] = useState(false);
  const contact = contacts.find(({ id }) => id === draft.otherId);
  const workout = workouts.find(({ id }) => id === draft.workoutId);
  const audience = workout && getWorkoutAudience(workout);

  return (
    <Screen
      header={<ScreenHeader title={t('together.form.title')} />}
      footer={
        <>
          <ErrorNotice message={task.errorMessage} />
          <Button
            label={t('together.form.send')}
            isDisabled={!contact || !workout}
            isLoading={task.isRunning}
            onPress={audience ? () => setIsConfirmingDisclosure(true) : () => task.run()}
          />
        </>
      }
    >
      <Text color="muted">{t('together.form.privacy')}</Text>
      <Section title={t('together.form.who')}>
        <RadioList
          label={t('together.form.who')}
          options={contacts}
          selectedId={draft.otherId}
          onSelect={(otherId) => updateDraft({ otherId })}
          renderRow={(option) => (
            <ListRow leading={<PersonAvatar person={option} />} title={option.displayName} />
          )}
        />
      </Section>
      <Section title={t('together.form.when')}>
        <StartTimeFields draft={draft} onChange={updateDraft} />
      </Section>
      <Section title={t('together.form.workout')}>
        <RadioList
          label={t('together.form.workout')}
          options={workouts}
          selectedId={draft.workoutId}
          onSelect={(workoutId) => updateDraft({ workoutId })}
          renderRow={(option) => <WorkoutRow workout={option} subtitle={describeWorkoutNeeds(option)} />}
        />
        <Text variant="small" color="muted">
          {t('together.form.workoutHelp')}
        </Text>
      </Section>
      {isConfirmingDisclosure && contact && audience && (
        <ConfirmSheet
          title={t(`together.disclosure.title.${audience}`)}
          message={t(`together.disclosure.message.${audience}`, { name: getFirstName(contact.displayName) })}
          confirmLabel={t('together.disclosure.confirm')}
          onConfirm={() => task.run()}
          onClose={() => setIsConfirmingDisclosure(false)}
        />
      )}
    </Screen>
  );
}
