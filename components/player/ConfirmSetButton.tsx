import * as Haptics from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';

import { Button } from '@/components/ui/controls/Button';
import { t } from '@/locales';

export function ConfirmSetButton({
  hasSecondSide,
  onConfirm,
}: {
  hasSecondSide?: boolean;
  onConfirm: () => void;
}) {
  function handlePress(): void {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onConfirm();
  }

  const label = t(hasSecondSide ? 'sets.confirmSide' : 'sets.confirm');
  return <Button size="hero" icon={Check} label={label} className="self-stretch" onPress={handlePress} />;
}
