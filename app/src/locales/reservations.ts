import { defineMessages } from './defineMessages';

export const reservations = defineMessages({ en: {}, ja: {} });
