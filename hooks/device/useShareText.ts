import { getErrorMessage } from '@/lib/errors';
import { shareText } from '@/lib/shareText';
import { showToast } from '@/stores/toast.store';

/** Returns a function that shares a text, and shows a toast if it was copied instead or could not be shared. */
export function useShareText(toastTitles: { copied: string; failed: string }) {
  return async (text: string): Promise<void> => {
    try {
      const destination = await shareText(text);
      if (destination === 'clipboard') showToast({ kind: 'success', title: toastTitles.copied });
    } catch (error) {
      showToast({ kind: 'error', title: toastTitles.failed, body: getErrorMessage(error) });
    }
  };
}
