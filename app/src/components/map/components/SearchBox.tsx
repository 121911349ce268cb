import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../../../theme';
import { IconButton } from '../../common';
import { MAX_OVERLAY_TEXT_SCALE } from '../utils/overlayMetrics';

interface Props {
  text: string;
  /** Whether the results cover the map. */
  isOpen: boolean;
  onChangeText(text: string): void;
  onOpen(): void;
  onClose(): void;
}

export function SearchBox({
  text,
  isOpen,
  onChangeText,
  onOpen,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.box, isOpen && styles.open]}>
      {isOpen ? (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onClose}
        />
      ) : (
        <View style={styles.icon}>
          <Search size={20} color={colors.textSecondary} />
        </View>
      )}
      <TextInput
        value={text}
        onChangeText={onChangeText}
        onFocus={onOpen}
        aria-label={t('map.search.placeholder')}
        placeholder={t('map.search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        spellCheck={false}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        style={styles.input}
      />
      {text ? (
        <IconButton
          icon={X}
          label={t('map.search.clear')}
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  open: { borderColor: colors.accent },
  icon: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
