import { router } from 'expo-router';
import { useController, useWatch } from 'react-hook-form';

import { IntroductionCard } from '@/components/messages/IntroductionCard';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { FormField } from '@/components/ui/fields/FormField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { REPLY_TIMES, staffProfileSchema, type StaffProfile } from '@/domain/staff/profile';
import { saveStaffProfile } from '@/hooks/coach/useStaffProfile';
import { useFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { t } from '@/locales';
import { capitalizeFirstLetter } from '@/locales/format';
import { useMemberStore } from '@/stores/member.store';
import { showToast } from '@/stores/toast.store';

export function StaffProfileForm({ profile }: { profile: StaffProfile }) {
  const staff = useMemberStore(({ account }) => account?.staff);
  const navigateWhenFocused = useNavigateWhenFocused();
  const form = useSchemaForm(staffProfileSchema, profile);
  const { control } = form;
  const bio = useWatch({ control, name: 'bio' });
  const { field: replyTimeField } = useController({ control, name: 'replyTime' });
  const guard = useLeaveGuard(form.formState.isDirty);

  const { submit, isRunning, errorMessage } = useFormSubmission(form, async (values) => {
    await saveStaffProfile(values);
    showToast({ kind: 'success', title: t('staffProfile.saved') });
    guard.allowLeaving();
    navigateWhenFocused(router.back);
  });

  return (
    <Screen
      header={<ScreenHeader title={t('staffProfile.title')} />}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button label={t('common.save')} isLoading={isRunning} onPress={submit} />
        </>
      }
    >
      <FormField
        multiline
        control={control}
        name="bio"
        label={t('staffProfile.bio')}
        hint={t('staffProfile.bioHint')}
        readOnly={isRunning}
        style={{ minHeight: 144, textAlignVertical: 'top' }}
      />
      <ChipGroup
        label={t('staffProfile.replyTimeLabel')}
        options={REPLY_TIMES}
        selection={replyTimeField.value}
        getLabel={(replyTime) => capitalizeFirstLetter(t(`staffProfile.replyTimes.${replyTime}`))}
        onPress={replyTimeField.onChange}
      />
      {staff && (
        <Section title={t('staffProfile.preview')}>
          <IntroductionCard staff={staff} profile={{ bio: bio.trim(), replyTime: replyTimeField.value }} />
        </Section>
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
