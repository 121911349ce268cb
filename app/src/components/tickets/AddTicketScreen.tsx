import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { ScreenProps } from '../../types/navigation';
import {
  AppText,
  Banner,
  Button,
  DiscardGuard,
  EmptyState,
  ErrorBanner,
  FormField,
  Panel,
  Screen,
} from '../common';
import { CameraNotice, useCamera, Viewfinder } from '../scanner';
import { useTicketForm } from './hooks/useTicketForm';

/** Android ignores ascii-capable and would open the kana keyboard. */
const LATIN_KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

function TicketScanner({
  onScan,
}: {
  onScan(payload: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const camera = useCamera();
  return camera.problem ? (
    <CameraNotice problem={camera.problem} onResolve={camera.resolveProblem} />
  ) : (
    <>
      <Viewfinder camera={camera} onScan={onScan} />
      <AppText isCentered maxFontSizeMultiplier={1.3}>
        {t('tickets.add.instruction')}
      </AppText>
    </>
  );
}

export function AddTicketScreen({
  route,
}: ScreenProps<'AddTicket'>): ReactNode {
  const { t } = useTranslation();
  const initialCode = route.params?.ticketCode;
  const form = useTicketForm(initialCode);

  return (
    <Screen
      title={t('checkout.tickets.add')}
      footer={
        <>
          {form.isScanRejected && (
            <Banner tone="error" message={t('tickets.add.notTicket')} />
          )}
          <ErrorBanner error={form.error} />
          <Button
            label={t('tickets.add.submit')}
            needsConnection
            isLoading={form.isPending}
            onPress={form.submitCode}
          />
        </>
      }
    >
      {initialCode ? (
        <Panel isMain>
          <EmptyState
            icon={TicketPlus}
            title={t('tickets.add.question')}
            message={t('tickets.add.claimRule')}
          />
        </Panel>
      ) : (
        <TicketScanner onScan={form.submitScan} />
      )}
      <FormField
        control={form.control}
        name="ticketCode"
        label={t('tickets.add.label')}
        hint={t('tickets.add.hint')}
        keyboardType={LATIN_KEYBOARD_TYPE}
        maxFontSizeMultiplier={1.2}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => form.submitCode()}
      />
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
