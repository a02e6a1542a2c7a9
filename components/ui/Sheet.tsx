import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/layout';
import { t } from '@/locales';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ThemeScope } from './Theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
        <ThemeScope className="flex-1 justify-end">
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0 bg-scrim" />
          <View
            className="w-full max-w-content shrink self-center rounded-t-3xl bg-background"
            style={{ marginTop: insets.top + 40, paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 pb-1 pl-4 pr-2 pt-3">
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ padding: GUTTER, paddingTop: 4, gap: 12 }}
            >
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-4 pb-4 pt-2">{footer}</View> : null}
          </View>
        </ThemeScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}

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
