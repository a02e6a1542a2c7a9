import { View } from 'react-native';

import { ConsentField } from '@/components/privacy/ConsentField';
import { ExportButton } from '@/components/privacy/ExportButton';
import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { Button } from '@/components/ui/controls/Button';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { consentFormSchema } from '@/domain/member/consent';
import { useFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';
import { recordConsent } from '@/stores/member.store';

/** The only screen for a member whose account has no consent to the current version. */
export default function ConsentScreen() {
  const form = useSchemaForm(consentFormSchema, { hasConsented: false });
  const { isRunning, submit } = useFormSubmission(form, recordConsent);

  return (
    <Screen footer={<Button label={t('common.continue')} isLoading={isRunning} onPress={submit} />}>
      <View className="pt-4">
        <PageIntro title={t('privacy.consent.title')} message={t('privacy.consent.message')} />
      </View>
      <ConsentField control={form.control} name="hasConsented" />
      <Section title={t('privacy.consent.alternativesTitle')}>
        <ExportButton />
        <SignOutButton />
        <DeleteAccountButton />
      </Section>
    </Screen>
  );
}
