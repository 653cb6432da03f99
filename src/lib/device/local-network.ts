import type { LocalNetwork } from '@/types/camera-capabilities';
import { checkLocalNetworkAccess } from '@generac/react-native-local-network-permission';
import { configure as configureNetInfo, refresh as refreshNetworkState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** What netinfo reports for an interface without an IPv4 address. */
const UNSPECIFIED_ADDRESS = '0.0.0.0';
const DEFAULT_NETMASK = '255.255.255.0';
const PROMPT_POLL_INTERVAL_MS = 500;

/** The app is `inactive` while a system prompt is open. The first interval gives the prompt time to appear. */
async function waitUntilPromptCloses(): Promise<void> {
  do {
    await new Promise(resolve => setTimeout(resolve, PROMPT_POLL_INTERVAL_MS));
  } while (AppState.currentState !== 'active');
}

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
  async requestPermission() {
    if (await checkLocalNetworkAccess()) {
      return true;
    }
    // iOS can deny the operation that opens the prompt, before the user has answered.
    await waitUntilPromptCloses();
    return checkLocalNetworkAccess();
  },
};
