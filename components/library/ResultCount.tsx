import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { t } from '@/locales';

/** `onClear` is undefined while nothing narrows the list. */
export function ResultCount({ text, onClear }: { text: string; onClear?: () => void }) {
  return (
    <View className="min-h-11 flex-row items-center justify-between">
      <View role="status" aria-live="polite" className="shrink">
        <Text variant="label" color="muted">
          {text}
        </Text>
      </View>
      {onClear && (
        <Button
          variant="plain"
          size="compact"
          className="-mr-3"
          label={t('library.clearAll')}
          onPress={onClear}
        />
      )}
    </View>
  );
}
