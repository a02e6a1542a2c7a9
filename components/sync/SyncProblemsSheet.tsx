import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { DEFERRAL_REASONS } from '@/domain/actions/deferral';
import { t } from '@/locales';
import { discardDeferredActions, removeDamagedRecords, useMemberStore } from '@/stores/member.store';

import { DeferredChanges } from './DeferredChanges';

function DiscardControls({ count, onKeep }: { count: number; onKeep: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {isConfirming && (
        <Text role="alert" variant="strong" className="text-center">
          {t('sync.deferred.discardTitle', { count })}
        </Text>
      )}
      <Button label={t('sync.deferred.keep')} onPress={onKeep} />
      <Button
        label={t(isConfirming ? 'sync.deferred.confirmDiscard' : 'common.discard')}
        variant={isConfirming ? 'neutral' : 'plain'}
        onPress={isConfirming ? discardDeferredActions : () => setIsConfirming(true)}
      />
    </>
  );
}

export function SyncProblemsSheet({ onClose }: { onClose: () => void }) {
  const deferredEntries = useMemberStore((view) => view.deferredEntries);
  const damagedRecordCount = useMemberStore((view) => view.damagedRecordCount);
  const isStorageFull = useMemberStore((view) => view.isStorageFull);

  return (
    <Sheet
      title={t('sync.problemsTitle')}
      onClose={onClose}
      footer={
        deferredEntries.length > 0 && <DiscardControls count={deferredEntries.length} onKeep={onClose} />
      }
    >
      {isStorageFull && (
        <Notice
          icon={CircleAlert}
          accent="streak"
          title={t('sync.storageFull.title')}
          message={t('sync.storageFull.message')}
        />
      )}
      {damagedRecordCount > 0 && (
        <Notice
          icon={CircleAlert}
          accent="streak"
          title={t('sync.damaged.title', { count: damagedRecordCount })}
          message={t('sync.damaged.message')}
          actions={[{ label: t('sync.damaged.dismiss'), onPress: removeDamagedRecords }]}
        />
      )}
      {DEFERRAL_REASONS.map((reason) => (
        <DeferredChanges
          key={reason}
          reason={reason}
          actions={deferredEntries
            .filter((entry) => entry.deferralReason === reason)
            .map(({ action }) => action)}
        />
      ))}
    </Sheet>
  );
}
