import { router } from 'expo-router';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { signInSchema } from '@/domain/credentials';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/locales';
import { signIn } from '@/stores/session.store';

export default function SignInScreen() {
  const { control, handleSubmit, setFocus } = useSchemaForm(signInSchema, { email: '', password: '' });
  const task = useAsyncTask(signIn);
  const submit = handleSubmit(task.run);

  return (
    <AuthScreen
      title={t('auth.signInTitle')}
      message={t('auth.signInMessage')}
      submitLabel={t('auth.signIn')}
      task={task}
      onSubmit={submit}
    >
      <EmailField control={control} name="email" autoFocus onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={t('auth.forgotPassword')}
        variant="plain"
        size="compact"
        className="-ml-3 self-start"
        onPress={() => router.push('/reset-password')}
      />
    </AuthScreen>
  );
}
