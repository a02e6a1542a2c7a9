import { useState } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { goBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { ErrorNotice } from '@/components/ui/States';
import { onboardingAnswersSchema } from '@/domain/member/profile';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMember } from '@/hooks/useMember';
import { usePhotoStorage } from '@/hooks/usePhotos';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { t } from '@/locales';
import type { MediaFile } from '@/types/mediaStorage';

const AVATAR_SIZE = 104;

const nameSchema = onboardingAnswersSchema.pick({ displayName: true });

export default function ProfileSettingsScreen() {
  const { profile, updateProfile } = useMember();
  const { mediaStorage, removePhotos } = usePhotoStorage();
  // Undefined keeps her current photo, and null removes it.
  const [newPhoto, setNewPhoto] = useState<MediaFile | null>();
  const { control, handleSubmit, formState } = useSchemaForm(nameSchema, {
    displayName: profile.displayName,
  });
  const isPhotoChanged = newPhoto !== undefined;
  const guard = useLeaveGuard(formState.isDirty || isPhotoChanged);

  const task = useAsyncTask(async ({ displayName }: { displayName: string }) => {
    const photoId = newPhoto && (await mediaStorage?.upload(newPhoto, { kind: 'members' }));
    if (!(await updateProfile({ displayName, photoId }))) return;
    if (isPhotoChanged && profile.photoId) await removePhotos([profile.photoId]);
    guard.allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile')} />}
      footer={
        <Button
          label={t(task.errorMessage ? 'common.retry' : 'common.save')}
          isLoading={task.isRunning}
          onPress={handleSubmit(task.run)}
        />
      }
    >
      <View className="items-center">
        {isPhotoChanged ? (
          <Avatar name={profile.displayName} photoUrl={newPhoto?.uri} size={AVATAR_SIZE} />
        ) : (
          <PersonAvatar person={profile} size={AVATAR_SIZE} />
        )}
      </View>
      {mediaStorage && <PhotoButtons onPick={setNewPhoto} />}
      {(isPhotoChanged ? newPhoto : profile.photoId) ? (
        <Button variant="plain" size="compact" label={t('photos.remove')} onPress={() => setNewPhoto(null)} />
      ) : null}
      <ErrorNotice message={task.errorMessage && t('photos.uploadFailed')} />
      <FormField control={control} name="displayName" label={t('auth.name')} autoCapitalize="words" />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
