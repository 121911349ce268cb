import type { Feature } from '../../types/Feature';
import { PaymentRecovery } from './components/PaymentRecovery';
import { PaymentResultScreen } from './PaymentResultScreen';

export { ActionPage } from './components/ActionPage';
export { FeeLineItems } from './components/FeeLineItems';
export { LoadingScreen } from './components/LoadingScreen';
export { MethodBadge } from './components/MethodBadge';
export { MethodPicker } from './components/MethodPicker';
export { MethodRow } from './components/MethodRow';
export { MethodSection } from './components/MethodSection';
export { PayButton } from './components/PayButton';
export {
  PaymentTrackerProvider,
  usePaymentTracker,
} from './components/PaymentTrackerProvider';
export { ExitDeadlineBanner } from './components/result/ExitDeadlineBanner';
export { SuccessConfetti } from './components/result/SuccessConfetti';
export { SubmissionBanner } from './components/SubmissionBanner';
export { TicketChecklist } from './components/TicketChecklist';
export { TicketPicker } from './components/TicketPicker';
export {
  useMethodSelection,
  usePaymentMethods,
  type MethodSelection,
} from './hooks/useMethodSelection';
export {
  usePaymentSubmission,
  type PaymentSubmission,
} from './hooks/usePaymentSubmission';
export {
  useTickets,
  useTicketSelection,
  type TicketSelection,
} from './hooks/useTicketSelection';
export { PAYMENT_DEPENDENT_ROUTES } from './utils/paymentRoutes';
export type { PaymentTracker } from './utils/PaymentTracker';

export const checkoutFeature: Feature = {
  screens: [
    {
      name: 'PaymentResult',
      component: PaymentResultScreen,
      requiredTier: 'light',
    },
  ],
  BackgroundTask: PaymentRecovery,
};
