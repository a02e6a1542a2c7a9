import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/EmailField';
import { FormField } from '@/components/ui/FormField';
import { PasswordField } from '@/components/ui/PasswordField';
import { signUpSchema } from '@/domain/credentials';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/locales';
import { signUp } from '@/stores/session.store';

export default function SignUpScreen() {
  const { control, handleSubmit, setFocus } = useSchemaForm(signUpSchema, {
    displayName: '',
    email: '',
    password: '',
  });
  const task = useAsyncTask(signUp);
  const submit = handleSubmit(task.run);

  return (
    <AuthScreen
      title={t('auth.signUpTitle')}
      message={t('auth.signUpMessage')}
      submitLabel={t('auth.signUp')}
      task={task}
      onSubmit={submit}
    >
      <FormField
        control={control}
        name="displayName"
        label={t('auth.name')}
        autoFocus
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        autoComplete="new-password"
        hint={t('auth.passwordHint')}
        onSubmitEditing={() => submit()}
      />
    </AuthScreen>
  );
}
