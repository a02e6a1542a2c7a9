import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { TextField } from '@/components/ui/fields/TextField';
import { messageBodySchema } from '@/domain/community/requests';
import { useDraft } from '@/hooks/community/useConversation';
import { usePhotoPicker } from '@/hooks/media/usePhotoPicker';
import { hasService } from '@/lib/services';
import { t, translateValidation } from '@/locales';
import { sendMessage } from '@/stores/messages.store';
import type { MediaFile } from '@/types/mediaStorage';

export function Composer({ threadId, prefill }: { threadId: string; prefill: string }) {
  const { text, setText } = useDraft(threadId, prefill);
  const hasMediaStorage = hasService('mediaStorage');
  const [attachment, setAttachment] = useState<MediaFile | 'choosing' | null>(null);
  const picker = usePhotoPicker(setAttachment);
  const file = attachment === 'choosing' ? null : attachment;
  const { data: body = '', error } = messageBodySchema.safeParse(text);

  function togglePhotoButtons(): void {
    picker.clearError();
    setAttachment(attachment ? null : 'choosing');
  }

  function handleSend(): void {
    sendMessage(threadId, body, file);
    setText('');
    setAttachment(null);
  }

  return (
    <>
      {attachment === 'choosing' && (
        <>
          <PhotoButtons picker={picker} />
          <ErrorNotice message={picker.errorMessage} />
        </>
      )}
      {file && (
        <View className="flex-row items-center gap-1">
          <Photo photo={file} size={64} />
          <IconButton
            icon={Trash2}
            color="muted"
            label={t('photos.remove')}
            onPress={() => setAttachment(null)}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2">
        {hasMediaStorage && !file && (
          <IconButton
            variant="surface"
            icon={ImagePlus}
            label={t('messages.attach')}
            onPress={togglePhotoButtons}
          />
        )}
        <View className="flex-1">
          <TextField
            isLabelHidden
            multiline
            scrollEnabled
            label={t('messages.field')}
            placeholder={t('messages.field')}
            value={text}
            onChangeText={setText}
            error={translateValidation(error?.issues[0]?.message)}
            style={{ maxHeight: 132 }}
          />
        </View>
        <IconButton
          variant="filled"
          icon={SendHorizontal}
          label={t('messages.send')}
          isDisabled={picker.isPicking || error !== undefined || (body === '' && !file)}
          onPress={handleSend}
        />
      </View>
    </>
  );
}
