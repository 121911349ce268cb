import {
  formatYen,
  MAX_SHOP_AMOUNT_YEN,
  MIN_SHOP_AMOUNT_YEN,
  shopAmountSchema,
} from '@komadome/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { hasErrorCode } from '../../services/RequestError';
import type { ScreenProps } from '../../types/navigation';
import { LoadingScreen } from '../checkout';
import { ShopCheckout } from './components/ShopCheckout';
import { UnusableCode } from './components/UnusableCode';

export function ShopPaymentScreen({
  route,
}: ScreenProps<'ShopPayment'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { shopId, methodId, presetAmountYen, typedAmountYen } = route.params;
  const shopQuery = useApiQuery('getShop', { params: { id: shopId } });

  if (hasErrorCode(shopQuery.error, 'shop_not_found')) {
    return (
      <UnusableCode
        title={formatter.formatError(shopQuery.error)}
        message={t('shopPayment.unknownShopHint')}
      />
    );
  }
  if (!shopAmountSchema.optional().safeParse(presetAmountYen).success) {
    return (
      <UnusableCode
        title={t('shopPayment.invalidPresetTitle')}
        message={t('shopPayment.invalidPresetMessage', {
          amount: formatYen(Number(presetAmountYen)),
          min: formatYen(MIN_SHOP_AMOUNT_YEN),
          max: formatYen(MAX_SHOP_AMOUNT_YEN),
        })}
      />
    );
  }
  return shopQuery.data ? (
    <ShopCheckout
      shop={shopQuery.data}
      presetAmountYen={presetAmountYen}
      initialAmountText={String(typedAmountYen ?? '')}
      initialMethodId={methodId}
    />
  ) : (
    <LoadingScreen
      title={t('shopPayment.title')}
      error={shopQuery.error}
      onRetry={shopQuery.refetch}
    />
  );
}
