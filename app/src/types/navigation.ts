import type { Lot, PaymentContext, Quote, UserTier } from '@komadome/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Map: undefined;
  Card: undefined;
  Receipts: undefined;
  Settings: undefined;
};

/** The choices that Retry restores and that a Payment does not record. */
export interface RetryParams {
  ticketIds?: string[];
  presetAmountYen?: number;
}

export type RootStackParamList = {
  Welcome: undefined;
  /** tier is the membership that the user asked for; it is absent for "Sign in". */
  PhoneVerify: { tier?: UserTier };
  /** Also the upgrade form: a light user opens it with tier 'full'. */
  ProfileSetup: { tier: UserTier } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PaymentMethods: undefined;
  /** With a context, a brand that cannot pay in it is refused before registration. */
  AddCard: { context: PaymentContext } | undefined;
  LinkWallet: undefined;
  MachinePayment: { methodId?: string; ticketIds?: string[] } | undefined;
  PaymentResult: RetryParams & {
    paymentId: string;
    /** Result covers a screen that did not start the payment, and Done returns to it. */
    isInterruption?: boolean;
  };
  PointsHistory: undefined;
  Benefits: undefined;
  LotDetail: { lotId: string };
  /** lot shows the form before its own request has finished. */
  StallEntry: { lotId: string; lot?: Lot };
  PayParking: {
    lotId: string;
    stallNo: string;
    /** The tracked parking session, so that another car in the same stall is never quoted. */
    sessionId?: string;
    quote?: Quote;
    methodId?: string;
    ticketIds?: string[];
  };
  /** isForShop leaves out stall entry. */
  ScanCode: { isForShop: boolean } | undefined;
  /** presetAmountYen comes from the shop's code and is fixed; typedAmountYen refills the field on Retry. */
  ShopPayment: {
    shopId: string;
    presetAmountYen?: number;
    typedAmountYen?: number;
    methodId?: string;
  };
  Tickets: undefined;
  AddTicket: { ticketCode?: string } | undefined;
  Reservations: undefined;
  NewReservation:
    | { lotId?: string; startAt?: string; endAt?: string; methodId?: string }
    | undefined;
  ReceiptDetail: { paymentId: string; shouldExport?: boolean };
  EditProfile: undefined;
  ChangePhone: undefined;
  Reminders: undefined;
  Permissions: undefined;
  Privacy: undefined;
  Licences: undefined;
  DeleteAccount: undefined;
};

export type ScreenName = keyof RootStackParamList;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
