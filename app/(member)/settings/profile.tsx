import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod/v3';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { DiscardSheet } from '@/components/shell/DiscardSheet';
import { Button } from '@/components/ui/controls/Button';
import { Avatar } from '@/components/ui/display/Avatar';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { FormField } from '@/components/ui/fields/FormField';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { publicNameSchema } from '@/domain/moderation/publicName';
import { useSchemaForm } from '@/hooks/forms/useSchemaForm';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { useMember } from '@/hooks/member/useMember';
import { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { useNavigateWhenFocused } from '@/hooks/navigation/useNavigateWhenFocused';
import { hasService } from '@/lib/services';
import { t } from '@/locales';
import { dispatchWithPhotos } from '@/stores/member.store';
import type { MediaFile } from '@/types/mediaStorage';

const AVATAR_SIZE = 104;

const nameSchema = z.object({ displayName: publicNameSchema });

export default function ProfileSettingsScreen() {
  const profile = useMember((state) => state.profile);
  const hasMediaStorage = hasService('mediaStorage');
  const navigateWhenFocused = useNavigateWhenFocused();
  // Undefined keeps her current photo, and null removes it.
  const [newPhoto, setNewPhoto] = useState<MediaFile | null>();
  const picker = usePhotoPicker(setNewPhoto);
  const { control, handleSubmit, formState } = useSchemaForm(nameSchema, {
    displayName: profile.displayName,
  });
  const isPhotoChanged = newPhoto !== undefined;
  // A save in progress cannot be discarded, so leaving during one asks nothing.
  const guard = useLeaveGuard(!formState.isSubmitting && (formState.isDirty || isPhotoChanged));

  const submit = handleSubmit(async ({ displayName }) => {
    const isSaved = await dispatchWithPhotos(
      newPhoto ? [newPhoto] : [],
      { kind: 'members' },
      ([localId]) => ({
        type: 'updateProfile',
        changes: { displayName, photoId: newPhoto === null ? null : localId },
      }),
    );
    if (!isSaved) return;
    guard.allowLeaving();
    navigateWhenFocused(router.back);
  });

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile')} />}
      footer={
        <>
          <ErrorNotice message={picker.errorMessage} />
          <Button
            label={t('common.save')}
            isDisabled={picker.isPicking}
            isLoading={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <View className="items-center">
        {isPhotoChanged ? (
          <Avatar name={profile.displayName} photoUrl={newPhoto?.uri} size={AVATAR_SIZE} />
        ) : (
          <PersonAvatar person={profile} size={AVATAR_SIZE} />
        )}
      </View>
      {hasMediaStorage && <PhotoButtons picker={picker} />}
      {(isPhotoChanged ? newPhoto : profile.photoId) ? (
        <Button variant="plain" size="compact" label={t('photos.remove')} onPress={() => setNewPhoto(null)} />
      ) : null}
      <FormField control={control} name="displayName" label={t('auth.name')} autoCapitalize="words" />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}
