import type { MethodKind } from '@komadome/core';
import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClientConfig } from '../../../hooks/useClientConfig';
import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../providers/ServicesContext';
import { colors } from '../../../theme';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  StackHeader,
} from '../../common';
import { classifyActionUrl } from '../utils/classifyActionUrl';

interface Props {
  url: string;
  methodKind: MethodKind;
  /** The page ended or the user closed it. Neither tells the outcome, so the caller asks the server. */
  onClose(): void;
}

/** Shows a 3-D Secure or wallet page over the whole screen while it is mounted. */
export function ActionPage({ url, methodKind, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { linkHandler, views } = useServices();
  const { bottom } = useSafeAreaInsets();
  // A native Modal stays in front when another screen covers its own.
  const isFocused = useIsFocused();
  const returnUrl = useClientConfig()?.paymentReturnUrl;
  const [failure, setFailure] = useState<'load' | 'appMissing' | null>(null);
  const title =
    methodKind === 'card'
      ? t('checkout.action.cardTitle')
      : formatter.formatMethod({ kind: methodKind, brand: null, last4: null });

  function shouldLoadUrl(targetUrl: string): boolean {
    const navigation = classifyActionUrl(targetUrl, returnUrl);
    if (navigation.kind === 'return') {
      onClose();
    } else if (navigation.kind === 'app') {
      linkHandler.openUrl(navigation.url).catch(() => setFailure('appMissing'));
    }
    return navigation.kind === 'page';
  }

  const onLink = useEffectEvent(
    (link: string) =>
      classifyActionUrl(link, returnUrl).kind === 'return' && onClose()
  );
  useEffect(() => linkHandler.subscribe((link) => onLink(link)), [linkHandler]);

  return (
    <Modal
      visible={isFocused}
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.page, { paddingBottom: bottom }]}>
        {/* Android does not resize an edge-to-edge Modal for the keyboard. */}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={styles.page}
        >
          <StackHeader
            title={title}
            leading={
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            }
          />
          {failure === 'appMissing' && (
            <Banner tone="error" message={t('checkout.action.appMissing')} />
          )}
          {failure === 'load' ? (
            <EmptyState
              icon={WifiOff}
              tone="warning"
              title={t('checkout.action.loadFailed')}
              message={t('common.connectionHint')}
            >
              <Button
                label={t('common.retry')}
                variant="secondary"
                onPress={() => setFailure(null)}
              />
            </EmptyState>
          ) : (
            <views.WebPageView
              source={{
                uri: url,
                headers: { 'accept-language': formatter.language },
              }}
              label={title}
              shouldLoadUrl={shouldLoadUrl}
              onLoadError={() => setFailure('load')}
            />
          )}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.background },
});
