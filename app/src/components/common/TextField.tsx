import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, fonts, radii, spacing, typography } from '../../theme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

/** There is no maxLength, because it breaks Japanese composition on iOS. The schema limits the length. */
export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'maxLength'
> {
  label: string;
  hint?: string;
  errorText?: string | null;
  /** Rewrites the text as it is typed, such as applyDigitMask. */
  formatInput?(text: string): string;
  /** Large centred characters, for a code, a stall number or an amount. */
  isProminent?: boolean;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hint,
  errorText,
  formatInput,
  isProminent,
  trailing,
  style,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorText);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="small" color="textSecondary" isBold aria-hidden>
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(errorText) && styles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={isProminent ? 1.2 : 2}
          {...inputProps}
          onChangeText={(text) =>
            onChangeText?.(formatInput ? formatInput(text) : text)
          }
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isProminent && styles.prominent]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {errorText ? (
        <AppText role="alert" variant="small" color="error">
          {errorText}
        </AppText>
      ) : null}
      {hint && !errorText ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.panel,
    fontSize: typography.button.fontSize,
  },
  prominent: {
    minHeight: 72,
    fontFamily: fonts.bold,
    fontSize: typography.display.fontSize,
    letterSpacing: 2,
    textAlign: 'center',
  },
  trailing: { paddingRight: spacing.md },
});
