import { defineMessages } from './defineMessages';

export const scanner = defineMessages({ en: {}, ja: {} });
