import type { Feature } from '../../types/Feature';
import { AddTicketScreen } from './AddTicketScreen';
import { TicketsScreen } from './TicketsScreen';

export const ticketsFeature: Feature = {
  screens: [
    { name: 'Tickets', component: TicketsScreen, requiredTier: 'full' },
    { name: 'AddTicket', component: AddTicketScreen, requiredTier: 'full' },
  ],
};
