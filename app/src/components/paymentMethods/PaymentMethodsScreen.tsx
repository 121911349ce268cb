import { isBrandAccepted, type PaymentMethod } from '@komadome/core';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../types/navigation';
import { MethodRow, usePaymentMethods } from '../checkout';
import {
  Badge,
  Banner,
  Button,
  EmptyState,
  ListGroup,
  MaxTextScaleContext,
  QueryBoundary,
  Screen,
  Section,
} from '../common';
import { MethodActionsDialog } from './components/MethodActionsDialog';

export function PaymentMethodsScreen({
  navigation,
}: ScreenProps<'PaymentMethods'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = usePaymentMethods();
  const [openedMethodId, setOpenedMethodId] = useState<string | null>(null);
  const openedMethod = query.data?.items.find(
    ({ id }) => id === openedMethodId
  );

  function renderSection(title: string, methods: PaymentMethod[]): ReactNode {
    return (
      methods.length > 0 && (
        <Section title={title}>
          <ListGroup>
            {methods.map((method) => (
              <MethodRow
                key={method.id}
                method={method}
                trailing={
                  method.isDefault &&
                  method.status === 'active' && (
                    <MaxTextScaleContext value={1}>
                      <Badge label={t('paymentMethods.default')} />
                    </MaxTextScaleContext>
                  )
                }
                onPress={() => setOpenedMethodId(method.id)}
              />
            ))}
          </ListGroup>
        </Section>
      )
    );
  }

  return (
    <Screen
      title={t('paymentMethods.title')}
      footer={
        <>
          <Button
            label={t('checkout.method.linkWallet')}
            variant="secondary"
            onPress={() => navigation.navigate('LinkWallet')}
          />
          <Button
            label={t('checkout.method.addCard')}
            onPress={() => navigation.navigate('AddCard')}
          />
        </>
      }
    >
      <QueryBoundary query={query}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                icon={CreditCard}
                title={t('paymentMethods.empty.title')}
                message={t('paymentMethods.empty.message')}
              />
            )}
            {renderSection(
              t('paymentMethods.cards'),
              items.filter(({ kind }) => kind === 'card')
            )}
            {renderSection(
              t('paymentMethods.wallets'),
              items.filter(({ kind }) => kind !== 'card')
            )}
            {items.some((method) => !isBrandAccepted(method, 'shop')) && (
              <Banner message={formatter.formatError('brand_not_accepted')} />
            )}
          </>
        )}
      </QueryBoundary>
      {openedMethod && (
        <MethodActionsDialog
          method={openedMethod}
          onClose={() => setOpenedMethodId(null)}
        />
      )}
    </Screen>
  );
}
