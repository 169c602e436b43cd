import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connectivity, NetworkLink } from '../services/phone';

// By default NetInfo polls a Google address. Configuring drops every listener, so it is done once.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `isConnected` is no guide: it is false for a link that the system cannot name but that may work.
const linkOf = ({ type }: NetInfoState): NetworkLink => {
  if (type === 'none') {
    return 'none';
  }
  return type === 'wifi' ? 'wifi' : 'other';
};

export const connectivity: Connectivity = {
  watch(handler) {
    let reported: NetworkLink | undefined;
    return NetInfo.addEventListener(state => {
      const link = linkOf(state);
      if (link !== reported) {
        reported = link;
        handler(link);
      }
    });
  },
};
