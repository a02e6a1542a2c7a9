import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';

import { Button, type ButtonAppearance } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { t } from '@/locales';

import type { MealProps } from './MealRow';
import { SwapMealSheet } from './SwapMealSheet';

interface SwapMealButtonProps extends MealProps {
  /** Renders a labelled button with these props in place of the icon button. */
  button?: ButtonAppearance;
  onChanged?: () => void;
}

export function SwapMealButton({ button, ...sheetProps }: SwapMealButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  const label = t('nutrition.swap.label', { title: sheetProps.item.title });
  return (
    <>
      {button ? (
        <Button
          icon={ArrowLeftRight}
          label={t('program.swap')}
          accessibilityLabel={label}
          onPress={openSheet}
          {...button}
        />
      ) : (
        <IconButton icon={ArrowLeftRight} color="primary" label={label} onPress={openSheet} />
      )}
      {isOpen && <SwapMealSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
