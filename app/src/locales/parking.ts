import { defineMessages } from './defineMessages';

export const parking = defineMessages({ en: {}, ja: {} });
