import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { isRefusal } from '../../../services/RequestError';
import { Banner } from '../../common';
import type { MethodSelection } from '../hooks/useMethodSelection';
import type { PaymentSubmission } from '../hooks/usePaymentSubmission';

interface Props {
  submission: PaymentSubmission;
  selection: MethodSelection;
}

/** Explains why the last submission did not reach Result. */
export function SubmissionBanner({
  submission: { error, variables },
  selection,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (!isRefusal(error)) {
    return (
      error && <Banner tone="warning" message={t('checkout.pay.unconfirmed')} />
    );
  }
  // selection falls back to another method, so the refused one is named.
  const refusedOption = selection.options.find(
    ({ method, errorCode }) =>
      method.id === variables?.methodId && errorCode === error.code
  );
  return (
    <Banner
      tone="error"
      title={refusedOption && formatter.formatMethod(refusedOption.method)}
      message={formatter.formatError(error)}
    />
  );
}
