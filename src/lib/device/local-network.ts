import type { LocalNetwork } from '@/types/camera-capabilities';
import { checkLocalNetworkAccess } from '@generac/react-native-local-network-permission';
import { configure as configureNetInfo, refresh as refreshNetworkState } from '@react-native-community/netinfo';

/** What netinfo reports for an interface without an IPv4 address. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';
const DEFAULT_NETMASK = '255.255.255.0';

export const localNetwork: LocalNetwork = {
  async getSubnet() {
    // By default netinfo polls a Google server on iOS from its first use on.
    configureNetInfo({ reachabilityShouldRun: () => false });
    const state = await refreshNetworkState();
    if (state.type !== 'wifi' && state.type !== 'ethernet') {
      return null;
    }
    const { ipAddress, subnet } = state.details;
    return ipAddress && ipAddress !== UNSPECIFIED_ADDRESS ? { address: ipAddress, netmask: subnet ?? DEFAULT_NETMASK } : null;
  },
  requestPermission: checkLocalNetworkAccess,
};
