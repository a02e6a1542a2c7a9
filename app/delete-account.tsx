import { getPhotoContext } from '@/components/photos/photoText';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { TextList } from '@/components/ui/display/TextList';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { PasswordField } from '@/components/ui/fields/PasswordField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { signInSchema } from '@/domain/credentials';
import { MAX_HOURS_UNTIL_PURGE } from '@/domain/member/deletion';
import { useFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { t } from '@/locales';
import { deleteAccount } from '@/stores/auth.store';

const passwordSchema = signInSchema.pick({ password: true });

function listEffectTexts(): string[] {
  return [
    t('settings.deletion.effects.access'),
    t('settings.deletion.effects.device'),
    t('settings.deletion.effects.server', getPhotoContext()),
    t('settings.deletion.effects.email', { purgeHours: MAX_HOURS_UNTIL_PURGE }),
  ];
}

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
      <TextList items={listEffectTexts()} />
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
