import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/EmailField';
import { Notice } from '@/components/ui/feedback/Notice';
import { passwordResetSchema } from '@/domain/credentials';
import { useFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';
import { sendPasswordReset } from '@/stores/auth.store';

export default function ResetPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const form = useSchemaForm(passwordResetSchema, { email: params.email ?? '' });
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const submission = useFormSubmission(form, async ({ email }) => {
    setRecipientEmail(undefined);
    await sendPasswordReset(email);
    setRecipientEmail(email);
  });

  return (
    <AuthScreen
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage')}
      submitLabel={t('auth.sendReset')}
      submission={submission}
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      {recipientEmail ? (
        <Notice
          isAlert
          icon={MailCheck}
          accent="done"
          message={t('auth.resetSent', { email: recipientEmail })}
        />
      ) : null}
    </AuthScreen>
  );
}
