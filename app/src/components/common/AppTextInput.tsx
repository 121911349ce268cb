import { useContext, type ComponentProps, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors, fonts } from '../../theme';
import { TextViewsContext, type TextViews } from './TextViewsContext';

/** Android draws the selection as an opaque highlight behind the white text. */
const SELECTION_COLOR =
  Platform.OS === 'android' ? colors.accentDeep : colors.accent;

/** A text input in the app's colours and font, which fills the row of its frame. */
export function AppTextInput({
  style,
  ...inputProps
}: ComponentProps<TextViews['TextInput']>): ReactNode {
  const { TextInput } = useContext(TextViewsContext);
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={colors.accent}
      cursorColor={colors.accent}
      keyboardAppearance="dark"
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
  },
});
