import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Notice } from '@/components/ui/feedback/Notice';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useFailedUploads } from '@/hooks/media/usePhotos';
import { t } from '@/locales';

/** Shown while the upload queue holds a photo whose latest upload failed. */
export function UploadNotice() {
  const isOnline = useIsOnline();
  const { failedCount, retryUploads } = useFailedUploads();
  if (failedCount === 0) return null;
  return (
    <Notice
      isAlert
      icon={CloudUpload}
      accent="streak"
      message={t(isOnline ? 'photos.uploadFailed' : 'photos.uploadOffline', { count: failedCount })}
      actions={isOnline ? [{ label: t('common.retry'), onPress: retryUploads }] : []}
    />
  );
}
