import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/EmailField';
import { Notice } from '@/components/ui/Notice';
import { passwordResetSchema } from '@/domain/credentials';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/locales';
import { sendPasswordReset } from '@/stores/session.store';

export default function ResetPasswordScreen() {
  const { control, handleSubmit } = useSchemaForm(passwordResetSchema, { email: '' });
  const [recipientEmail, setRecipientEmail] = useState<string>();
  const task = useAsyncTask(async ({ email }: { email: string }) => {
    setRecipientEmail(undefined);
    await sendPasswordReset(email);
    setRecipientEmail(email);
  });
  const submit = handleSubmit(task.run);

  return (
    <AuthScreen
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage')}
      submitLabel={t('auth.sendReset')}
      task={task}
      onSubmit={submit}
    >
      <EmailField
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submit()}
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
