import { formatYen, shopAmountSchema, type Shop } from '@komadome/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  MethodSection,
  PayButton,
  SubmissionBanner,
  useMethodSelection,
  usePaymentSubmission,
} from '../../checkout';
import {
  AmountText,
  AppText,
  Banner,
  DiscardGuard,
  Panel,
  Screen,
  TextField,
} from '../../common';
import { ShopHeading } from './ShopHeading';

interface Props {
  shop: Shop;
  /** Replaces the amount field. */
  presetAmountYen: number | undefined;
  initialAmountText: string;
  initialMethodId: string | undefined;
}

export function ShopCheckout({
  shop,
  presetAmountYen,
  initialAmountText,
  initialMethodId,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  // The text is never masked: removing the point from "12.5" would pay ¥125.
  const [amountText, setAmountText] = useState(initialAmountText);
  const hasInput = amountText.trim() !== '';
  const { data: amountYen = null, error: amountError } =
    shopAmountSchema.safeParse(presetAmountYen ?? amountText);
  const methodSelection = useMethodSelection(
    'shop',
    amountYen,
    initialMethodId
  );
  const submission = usePaymentSubmission({ presetAmountYen });

  function submitPayment(): void {
    const methodId = methodSelection.method?.id;
    if (amountYen && methodId) {
      submission.mutate({
        context: 'shop',
        shopId: shop.id,
        amountYen,
        methodId,
      });
    }
  }

  return (
    <Screen
      title={t('shopPayment.title')}
      footer={
        <>
          <SubmissionBanner
            submission={submission}
            selection={methodSelection}
          />
          <PayButton
            selection={methodSelection}
            disabledReason={amountYen ? null : t('shopPayment.amountNeeded')}
            isLoading={submission.isPending}
            onPress={submitPayment}
          />
        </>
      }
    >
      <Panel isMain>
        <ShopHeading shop={shop} />
        {presetAmountYen === undefined ? (
          <TextField
            label={t('shopPayment.amount')}
            hint={t('shopPayment.amountHint')}
            placeholder="0"
            inputMode="numeric"
            autoFocus={!initialAmountText}
            readOnly={submission.isPending}
            isProminent
            value={amountText}
            onChangeText={setAmountText}
            errorText={
              hasInput && amountError
                ? formatter.formatError(amountError.issues[0]?.message)
                : null
            }
          />
        ) : (
          <View accessible>
            <AppText color="textSecondary" isCentered>
              {t('shopPayment.presetAmount')}
            </AppText>
            <AmountText>{formatYen(presetAmountYen)}</AmountText>
          </View>
        )}
      </Panel>
      <MethodSection selection={methodSelection} earnsPoints />
      <Banner message={t('shopPayment.cashierNote')} />
      <DiscardGuard hasUnsavedInput={hasInput && submission.isIdle} />
    </Screen>
  );
}
