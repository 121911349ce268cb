import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Buttons, shown below the content. */
  footer?: ReactNode;
  /** Lets list rows reach the dialog's edges. */
  hasListContent?: boolean;
}

/** A centred dialog over a dark scrim. It is open while it is mounted. */
export function Dialog({
  title,
  onClose,
  children,
  footer,
  hasListContent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // A native modal would stay above a screen that covers this one.
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.dialog,
            {
              marginTop: top + spacing.screen,
              marginBottom: bottom + spacing.screen,
            },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            <View style={styles.header}>
              <AppText
                role="heading"
                variant="button"
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton
                icon={X}
                label={t('common.close')}
                color="textSecondary"
                onPress={onClose}
              />
            </View>
            <View style={hasListContent ? styles.listContent : styles.content}>
              {children}
            </View>
            {footer ? <View style={styles.content}>{footer}</View> : null}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.panel,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    overflow: 'hidden',
    borderRadius: radii.mainPanel,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingLeft: spacing.screen,
  },
  title: { flex: 1, paddingVertical: 10 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.screen,
  },
  listContent: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
