import { defineMessages } from './defineMessages';

export const memberCard = defineMessages({ en: {}, ja: {} });
