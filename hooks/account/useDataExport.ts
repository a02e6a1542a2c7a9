import { getErrorMessage } from '@/lib/errors';
import { shareExportFile } from '@/lib/exportFile';
import { getBackend } from '@/lib/services';
import { getUserKey, readRecords } from '@/lib/storage';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { showToast } from '@/stores/toast.store';

import { useAsyncTask } from '../data/useAsyncTask';

/** Shares what the server holds about her, with what this device has not sent yet. */
async function exportData(): Promise<void> {
  const userId = selectUserId(useAuthStore.getState());
  // Read first, so that a change which is sent during the call is in at least one of the two parts.
  const unsent = await readRecords(getUserKey(userId, 'unsent/'));
  const serverData = await (await getBackend()).callables.exportData({});
  // She may have signed out during the call.
  if (userId !== selectUserId(useAuthStore.getState())) return;

  // Not awaited, since it can stay pending after the share sheet has closed.
  shareExportFile(JSON.stringify({ ...serverData, unsent }, null, 2)).catch((error: unknown) =>
    showToast({ kind: 'error', title: t('privacy.shareFailed'), body: getErrorMessage(error) }),
  );
}

export function useDataExport() {
  return useAsyncTask(exportData);
}
