import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Notice } from '@/components/ui/feedback/Notice';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import { flushPhotoQueues, useUploadQueueStore } from '@/stores/photos.store';

/** Shown while the upload queue holds a photo whose latest upload failed. */
export function UploadNotice() {
  const isOnline = useDeviceStore((device) => device.isOnline);
  const failedCount = useUploadQueueStore((queue) => queue.failedCount);
  if (failedCount === 0) return null;
  return (
    <Notice
      isAlert
      icon={CloudUpload}
      accent="streak"
      message={t(isOnline ? 'photos.uploadFailed' : 'photos.uploadOffline', { count: failedCount })}
      actions={isOnline ? [{ label: t('common.retry'), onPress: flushPhotoQueues }] : []}
    />
  );
}
