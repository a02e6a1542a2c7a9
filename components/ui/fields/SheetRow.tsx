import { useState, type ReactNode } from 'react';

import { t } from '@/locales';

import { FieldError } from './TextField';
import { Button } from '../controls/Button';
import { Sheet } from '../feedback/Sheet';
import { ListRow } from '../layout/List';

interface SheetRowProps {
  title: string;
  /** The current value of the fields in `children`. */
  subtitle: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A list row that opens its fields in a sheet. Their changes apply at once, so closing it discards nothing. */
export function SheetRow({ title, subtitle, errorMessage, children }: SheetRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow title={title} subtitle={errorMessage ?? subtitle} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={title}
          onClose={closeSheet}
          footer={
            <>
              <FieldError message={errorMessage} />
              <Button label={t('common.done')} isDisabled={errorMessage !== undefined} onPress={closeSheet} />
            </>
          }
        >
          {children}
        </Sheet>
      )}
    </>
  );
}
