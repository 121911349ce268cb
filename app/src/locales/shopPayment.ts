import { defineMessages } from './defineMessages';

export const shopPayment = defineMessages({ en: {}, ja: {} });
