import { t } from '@/locales';

import { Sheet } from './Sheet';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const handleConfirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <Button label={confirmLabel} onPress={handleConfirm} />
      <Button label={cancelLabel} variant="neutral" onPress={onClose} />
    </Sheet>
  );
}
