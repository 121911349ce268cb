import type { Lot, LotType } from '@komadome/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Car from 'lucide-react-native/icons/car';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ColorName } from '../../../theme';

export const LOT_TYPE_ICONS: Record<
  LotType,
  { icon: LucideIcon; iconColor: ColorName }
> = {
  hourly: { icon: SquareParking, iconColor: 'accent' },
  reservable: { icon: CalendarClock, iconColor: 'accent' },
  partner: { icon: Ticket, iconColor: 'partner' },
  carshare: { icon: Car, iconColor: 'carShare' },
};

export function isParkingLot({ type }: Pick<Lot, 'type'>): boolean {
  return type === 'hourly' || type === 'reservable';
}
