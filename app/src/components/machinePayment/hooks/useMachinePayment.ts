import {
  useDevicePosition,
  type DevicePosition,
} from '../../../hooks/useDevicePosition';
import { useAuth } from '../../../providers/AuthProvider';
import type { RootStackParamList } from '../../../types/navigation';
import {
  useMethodSelection,
  useTicketSelection,
  type MethodSelection,
  type TicketSelection,
} from '../../checkout';
import { useRotatingQrToken, type RotatingQrToken } from './useRotatingQrToken';

export interface MachinePayment extends RotatingQrToken {
  methods: MethodSelection;
  tickets: TicketSelection;
  /** null for a full member, who needs no position. */
  devicePosition: DevicePosition | null;
  /** There is neither a usable method nor a selected ticket. */
  needsMethod: boolean;
}

export function useMachinePayment(
  params: RootStackParamList['MachinePayment']
): MachinePayment {
  const isLightUser = useAuth().user?.tier === 'light';
  const methods = useMethodSelection('parking', null, params?.methodId);
  const tickets = useTicketSelection(params?.ticketIds);
  const watchedPosition = useDevicePosition(isLightUser);
  const position = isLightUser ? watchedPosition.position : null;
  const ticketIds = tickets.selectedTickets.map(({ id }) => id);

  const canPay = methods.method !== null || ticketIds.length > 0;
  const rotation = useRotatingQrToken(
    canPay && (position || !isLightUser)
      ? { methodId: methods.method?.id, ticketIds }
      : null,
    position
  );
  const areMethodsLoaded = methods.query.data !== undefined;

  return {
    ...rotation,
    ...(!areMethodsLoaded && {
      error: methods.query.error,
      restartSeries: methods.query.refetch,
    }),
    methods,
    tickets,
    devicePosition: isLightUser ? watchedPosition : null,
    needsMethod: areMethodsLoaded && !canPay,
  };
}
