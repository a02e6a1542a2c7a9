import type { ThreadPosition } from '@/domain/community/requests';
import { getBackend } from '@/lib/services';
import { t } from '@/locales';
import { showToast } from '@/stores/toast.store';

import { useAsyncTask } from '../data/useAsyncTask';
import { useRemoteValue } from '../data/useRemoteData';

export function useThreadClosureReason(threadId: string) {
  return useRemoteValue(['threadClosureReason', threadId], ({ callables }) =>
    callables.getThreadClosureReason({ threadId }),
  );
}

export function useMarkNoReplyNeeded() {
  return useAsyncTask(async (position: ThreadPosition) => {
    await (await getBackend()).callables.markNoReplyNeeded(position);
    showToast({ kind: 'success', title: t('coach.noReplyNeeded.done') });
  });
}
