import type { Feature } from '../../types/Feature';
import { NewReservationScreen } from './NewReservationScreen';
import { ReservationsScreen } from './ReservationsScreen';

export const reservationsFeature: Feature = {
  screens: [
    {
      name: 'Reservations',
      component: ReservationsScreen,
      requiredTier: 'full',
    },
    {
      name: 'NewReservation',
      component: NewReservationScreen,
      requiredTier: 'full',
    },
  ],
};
