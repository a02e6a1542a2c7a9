import X from 'lucide-react-native/icons/x';
import { createContext, use, useState, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';
import { t } from '@/locales';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Pressable } from '../controls/Pressable';
import { Text } from '../display/Text';
import { ThemeScope } from '../display/Theme';
import { FieldError } from '../fields/TextField';
import { KeyboardFrame } from '../layout/KeyboardFrame';

/** The text of the error toast on screen. Toasts are drawn beneath a modal, so a sheet repeats it. */
export const ErrorToastContext = createContext<string | undefined>(undefined);

function DiscardPrompt({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  return (
    <>
      <Text role="alert" variant="strong" className="text-center">
        {t('common.discardTitle')}
      </Text>
      <Button label={t('common.keepEditing')} onPress={onKeep} />
      <Button label={t('common.discard')} variant="neutral" onPress={onDiscard} />
    </>
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Makes closing ask first. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, hasUnsavedInput, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const errorToastText = use(ErrorToastContext);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = () => (hasUnsavedInput ? setIsConfirmingClose(true) : onClose());
  const shownFooter = isConfirmingClose ? (
    <DiscardPrompt onKeep={() => setIsConfirmingClose(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardFrame>
        <ThemeScope className="flex-1 justify-end">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            className="absolute inset-0 bg-scrim web:outline-none"
          />
          <View
            className="w-full max-w-content shrink self-center rounded-t-3xl bg-background"
            style={{ marginTop: insets.top + 40, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ padding: GUTTER, paddingTop: 4, gap: 12 }}
            >
              {children}
            </ScrollView>
            {errorToastText !== undefined && (
              <View className="px-4 pb-2">
                <FieldError message={errorToastText} />
              </View>
            )}
            {shownFooter ? <View className="gap-2 px-4 pb-4 pt-2">{shownFooter}</View> : null}
          </View>
        </ThemeScope>
      </KeyboardFrame>
    </Modal>
  );
}
