import { clsx } from 'clsx';
import { useEffect, useState, type ReactNode, type Ref } from 'react';
import { AccessibilityInfo, Platform, TextInput, View, type TextInputProps } from 'react-native';

import { TEXT_STYLES } from '@/constants/typography';

import { Text } from '../display/Text';
import { useColors } from '../display/Theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only, where a placeholder and the context already name the field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message: string | undefined }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <Text role="alert" variant="small" color="primary">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  return (
    <View className="gap-1.5">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        className={clsx(
          'flex-row items-center rounded-xl border bg-card',
          error || isFocused ? 'border-primary' : 'border-outline',
        )}
      >
        {leading ? <View className="pl-3">{leading}</View> : null}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          // Android draws the highlight in exactly this colour. iOS uses it for the caret and derives the highlight.
          selectionColor={Platform.OS === 'android' ? colors.selection : colors.primary}
          selectionHandleColor={colors.primary}
          cursorColor={colors.primary}
          // iOS reveals a focused input by scrolling the innermost scroll view, which must not be the input itself.
          scrollEnabled={!inputProps.multiline}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-h-12 min-w-0 flex-1 px-3 py-3 web:outline-none',
            // A multiline input grows with its text on a phone, and a textarea needs this to do the same.
            inputProps.multiline && 'web:[field-sizing:content]',
          )}
          style={[{ fontFamily, fontSize, color: colors.text }, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
