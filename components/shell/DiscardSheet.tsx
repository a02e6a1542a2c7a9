import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import type { useLeaveGuard } from '@/hooks/navigation/useLeaveGuard';
import { t } from '@/locales';

/** Asks before she leaves a form with unsaved input. */
export function DiscardSheet({ guard }: { guard: ReturnType<typeof useLeaveGuard> }) {
  if (!guard.isConfirming) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={guard.confirm}
      onClose={guard.cancel}
    />
  );
}
