import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { MaxTextScaleContext } from './AppText';
import { IconButton } from './IconButton';
import { StackHeader } from './StackHeader';
import { TabHeader } from './TabHeader';

interface Props {
  /** Without a title the screen has no header. */
  title?: string;
  headerAccessory?: ReactNode;
  /** The primary action, kept above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false when the child is a virtualised list, and give that list screenContentStyle. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen. A tab gets a large title; a stack screen gets a bar with a back button. */
export function Screen({
  title,
  headerAccessory,
  footer,
  isScrollable = true,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isTab = navigation.getState()?.type === 'tab';
  const backButton = navigation.canGoBack() && (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
  const safeAreaPadding = {
    paddingTop: isTab || !title ? insets.top : 0,
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {title && isTab ? (
          <TabHeader title={title} trailing={headerAccessory} />
        ) : null}
        {title && !isTab ? (
          <StackHeader
            title={title}
            leading={backButton}
            trailing={headerAccessory}
          />
        ) : null}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[screenContentStyle, styles.spaced]}
            onLayout={({ nativeEvent }) =>
              setViewportHeight(nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {footer && contentHeight > viewportHeight + spacing.panel ? (
          <View style={styles.divider} />
        ) : null}
        {footer ? (
          <View style={[styles.column, styles.spaced, styles.footer]}>
            <MaxTextScaleContext value={1.3}>{footer}</MaxTextScaleContext>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.screen,
  },
  content: { flexGrow: 1, paddingVertical: spacing.panel },
  spaced: { gap: spacing.md },
  // Marks content that continues under the footer. It takes no height, so it cannot cause the overflow.
  divider: { height: 1, marginBottom: -1, backgroundColor: colors.border },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.panel },
});

export const screenContentStyle = [styles.column, styles.content];
