import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from '../../../theme';
import { AppTextInput, IconButton } from '../../common';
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
      <AppTextInput
        value={text}
        onChangeText={onChangeText}
        onFocus={onOpen}
        aria-label={t('map.search.placeholder')}
        placeholder={t('map.search.placeholder')}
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
  input: { minHeight: 48, fontSize: typography.body.fontSize },
});
