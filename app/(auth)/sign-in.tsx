import { router } from 'expo-router';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/ui/controls/Button';
import { PasswordField } from '@/components/ui/fields/PasswordField';
import { signInSchema } from '@/domain/credentials';
import { useFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';
import { signIn } from '@/stores/auth.store';

export default function SignInScreen() {
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const { control, getValues, setFocus } = form;
  const submission = useFormSubmission(form, signIn);

  return (
    <AuthScreen
      title={t('auth.signInTitle')}
      message={t('auth.signInMessage')}
      submitLabel={t('auth.signIn')}
      submission={submission}
    >
      <EmailField control={control} name="email" autoFocus onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        autoComplete="current-password"
        onSubmitEditing={submission.submit}
      />
      <Button
        label={t('auth.forgotPassword')}
        variant="plain"
        size="compact"
        className="-ml-3 self-start"
        onPress={() => router.push({ pathname: '/reset-password', params: { email: getValues('email') } })}
      />
    </AuthScreen>
  );
}
