import { Button } from '@/components/ui/Button';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen, ScreenHeader } from '@/components/ui/Screen';
import { ErrorNotice } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { TextList } from '@/components/ui/TextList';
import { signInSchema } from '@/domain/credentials';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/locales';
import { deleteAccount } from '@/stores/session.store';

const passwordSchema = signInSchema.pick({ password: true });

export default function DeleteAccountScreen() {
  const { control, handleSubmit } = useSchemaForm(passwordSchema, { password: '' });
  const task = useAsyncTask(deleteAccount);
  const submit = handleSubmit(({ password }) => task.run(password));

  return (
    <Screen
      header={<ScreenHeader title={t('settings.deletion.title')} />}
      footer={<Button label={t('settings.deletion.confirm')} isLoading={task.isRunning} onPress={submit} />}
    >
      <Text variant="strong">{t('settings.deletion.warning')}</Text>
      <TextList items={t('settings.deletion.effects', { returnObjects: true })} />
      <PasswordField control={control} name="password" autoComplete="current-password" returnKeyType="done" />
      <ErrorNotice message={task.errorMessage} />
    </Screen>
  );
}
