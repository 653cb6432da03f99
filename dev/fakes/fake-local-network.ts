import type { LocalNetwork, Subnet } from '@/types/camera-capabilities';

const LOOPBACK_SUBNET: Subnet = { address: '127.0.0.200', netmask: '255.255.255.0' };

export type FakeLocalNetwork = LocalNetwork & {
  isOnWifi: boolean;
  isPermissionGranted: boolean;
  promptCount: number;
};

export function createFakeLocalNetwork(): FakeLocalNetwork {
  const localNetwork: FakeLocalNetwork = {
    isOnWifi: true,
    isPermissionGranted: true,
    promptCount: 0,
    getSubnet: async () => localNetwork.isOnWifi ? LOOPBACK_SUBNET : null,
    async requestPermission() {
      localNetwork.promptCount += 1;
      return localNetwork.isPermissionGranted;
    },
  };
  return localNetwork;
}
