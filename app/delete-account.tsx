import { Button } from '@/components/ui/controls/Button';
import { PasswordField } from '@/components/ui/fields/PasswordField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { Text } from '@/components/ui/display/Text';
import { TextList } from '@/components/ui/display/TextList';
import { signInSchema } from '@/domain/credentials';
import { useFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';
import { deleteAccount } from '@/stores/auth.store';

const passwordSchema = signInSchema.pick({ password: true });

export default function DeleteAccountScreen() {
  const form = useSchemaForm(passwordSchema, { password: '' });
  const { isRunning, errorMessage, submit } = useFormSubmission(form, ({ password }) =>
    deleteAccount(password),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={<Button label={t('settings.deletion.confirm')} isLoading={isRunning} onPress={submit} />}
    >
      <Text variant="strong">{t('settings.deletion.warning')}</Text>
      <TextList items={t('settings.deletion.effects', { returnObjects: true })} />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="current-password"
        returnKeyType="done"
      />
      <ErrorNotice message={errorMessage} />
    </Screen>
  );
}
