import { defineMessages } from './defineMessages';

export const tickets = defineMessages({ en: {}, ja: {} });
