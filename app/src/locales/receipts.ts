import { defineMessages } from './defineMessages';

export const receipts = defineMessages({ en: {}, ja: {} });
