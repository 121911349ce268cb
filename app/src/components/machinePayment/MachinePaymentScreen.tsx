import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCodeDisplay } from '../../hooks/useCodeDisplay';
import { MAX_CONTENT_WIDTH, spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { MethodPicker, TicketPicker } from '../checkout';
import {
  AppText,
  Banner,
  ListGroup,
  Panel,
  QrCodeImage,
  Screen,
} from '../common';
import { CodeUnavailable } from './components/CodeUnavailable';
import { RefreshCountdown } from './components/RefreshCountdown';
import { ScanStatus } from './components/ScanStatus';
import { useMachinePayment } from './hooks/useMachinePayment';

/** Leaves the countdown in view on a short screen. */
const MAX_CODE_HEIGHT_FRACTION = 0.44;
/** The instruction and the countdown. The placeholder covers them too, so that the rows below do not move. */
const CODE_CAPTIONS_HEIGHT = 97;

export function MachinePaymentScreen({
  route,
}: ScreenProps<'MachinePayment'>): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const machinePayment = useMachinePayment(route.params);
  const { token, methods, tickets, devicePosition } = machinePayment;
  const codeSize = Math.floor(
    Math.min(
      Math.min(width, MAX_CONTENT_WIDTH) - 2 * spacing.screen,
      height * MAX_CODE_HEIGHT_FRACTION
    )
  );
  useCodeDisplay(true);

  return (
    <Screen
      title={t('machinePayment.title')}
      footer={token && <ScanStatus machinePayment={machinePayment} />}
    >
      {token ? (
        <>
          <AppText isCentered maxFontSizeMultiplier={1.3}>
            {t('machinePayment.instruction')}
          </AppText>
          <QrCodeImage
            payload={token.qrPayload}
            size={codeSize}
            label={t('machinePayment.codeLabel')}
          />
          <RefreshCountdown expiresAt={token.expiresAt} />
        </>
      ) : (
        <Panel
          isMain
          style={[
            styles.placeholder,
            { minHeight: codeSize + CODE_CAPTIONS_HEIGHT },
          ]}
        >
          <CodeUnavailable machinePayment={machinePayment} />
        </Panel>
      )}
      <ListGroup>
        <MethodPicker selection={methods} />
        {tickets.isAvailable && <TicketPicker selection={tickets} />}
      </ListGroup>
      {devicePosition?.isInaccurate && (
        <Banner tone="warning" message={t('machinePayment.inaccurate')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: spacing.xs },
});
