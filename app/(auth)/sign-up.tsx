import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/EmailField';
import { ConsentField } from '@/components/privacy/ConsentField';
import { FormField } from '@/components/ui/fields/FormField';
import { PasswordField } from '@/components/ui/fields/PasswordField';
import { signUpFormSchema } from '@/domain/credentials';
import { useFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';
import { signUp } from '@/stores/auth.store';

export default function SignUpScreen() {
  const form = useSchemaForm(signUpFormSchema, {
    displayName: '',
    email: '',
    password: '',
    hasConsented: false,
  });
  const { control, setFocus } = form;
  const submission = useFormSubmission(form, signUp);

  return (
    <AuthScreen
      title={t('auth.signUpTitle')}
      message={t('auth.signUpMessage')}
      submitLabel={t('auth.signUp')}
      submission={submission}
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
        returnKeyType="done"
      />
      <ConsentField control={control} name="hasConsented" />
    </AuthScreen>
  );
}
