import { defineMessages } from './defineMessages';

export const home = defineMessages({
  en: { shortcuts: { MachinePayment: 'Show QR' } },
  ja: { shortcuts: { MachinePayment: 'QR精算' } },
});
