import type { Destination } from '../../domain/links';
import type { StackParams, TabParams } from './routes';

interface Place {
  tab: keyof TabParams;
  /** Opens on top of the tab, so that Back leads there. */
  screen?: { name: keyof StackParams; params?: object };
}

export const placeOf = (destination: Destination): Place => {
  switch (destination.to) {
    case 'bills':
      return {
        tab: 'Bills',
        screen: { name: 'BillDetail', params: { billId: destination.id } },
      };
    case 'payments':
      return {
        tab: 'Bills',
        screen: { name: 'Payment', params: { paymentId: destination.id } },
      };
    case 'tickets':
      return {
        tab: 'Help',
        screen: { name: 'TicketDetail', params: { ticketId: destination.id } },
      };
    case 'usage':
      return { tab: 'Home', screen: { name: 'Usage' } };
    case 'wifi':
      return { tab: 'Wifi' };
  }
};
