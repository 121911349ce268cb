import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { Dialog, ListGroup, ListRow } from '../../common';
import type { MethodSelection } from '../hooks/useMethodSelection';
import { useIsSubmittingPayment } from '../hooks/usePaymentSubmission';
import { MethodRow } from './MethodRow';

interface Props {
  selection: MethodSelection;
  /** Shown under the selected method, such as the points that the payment earns. */
  subtitle?: string;
}

function MethodDialog({
  selection: { context, options, method: selectedMethod, selectMethod },
  onClose,
}: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Dialog title={t('checkout.method.label')} onClose={onClose} hasListContent>
      <ListGroup>
        {options.map(({ method, errorCode }) => (
          <MethodRow
            key={method.id}
            method={method}
            errorCode={errorCode}
            isDisabled={errorCode !== null}
            selection={{
              role: 'radio',
              isChecked: method.id === selectedMethod?.id,
            }}
            onPress={closeAndRun(() => selectMethod(method.id))}
          />
        ))}
        <ListRow
          icon={CreditCard}
          title={t('checkout.method.addCard')}
          titleColor="accent"
          onPress={closeAndRun(() =>
            navigation.navigate('AddCard', { context })
          )}
        />
        <ListRow
          icon={Wallet}
          title={t('checkout.method.linkWallet')}
          titleColor="accent"
          onPress={closeAndRun(() => navigation.navigate('LinkWallet'))}
        />
      </ListGroup>
    </Dialog>
  );
}

/** A row for a ListGroup. It shows the selected method, or prompts to add one, and opens the list of methods. */
export function MethodPicker({ selection, subtitle }: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isSubmitting = useIsSubmittingPayment();
  const [isOpen, setIsOpen] = useState(false);
  const { context, query, method } = selection;

  if (!query.data) {
    return (
      <ListRow
        icon={CreditCard}
        title={t('checkout.method.label')}
        subtitle={
          query.error ? formatter.formatError(query.error) : t('common.loading')
        }
        onPress={query.refetch}
      />
    );
  }
  return (
    <>
      {method ? (
        <MethodRow
          method={method}
          subtitle={subtitle ?? t('checkout.method.label')}
          isDisabled={isSubmitting}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <ListRow
          icon={Plus}
          title={t('checkout.method.add')}
          titleColor="accent"
          subtitle={t(
            context === 'parking'
              ? 'checkout.method.noneForParking'
              : 'checkout.method.noneEligible'
          )}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <MethodDialog selection={selection} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
