import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';

import { TodaySettings } from '@/components/settings/TodaySettings';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { t } from '@/locales';

export function CustomiseButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        size="compact"
        icon={SlidersHorizontal}
        label={t('today.customise.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('today.customise.title')} onClose={() => setIsOpen(false)}>
          <TodaySettings />
        </Sheet>
      )}
    </>
  );
}
