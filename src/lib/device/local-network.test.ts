import { configure, refresh } from '@react-native-community/netinfo';
import { localNetwork } from './local-network';

jest.mock('@generac/react-native-local-network-permission', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

it.each(['wifi', 'ethernet'])('returns the subnet on %s', async (type) => {
  refresh.mockResolvedValue({ type, details: { ipAddress: '127.0.0.5', subnet: '255.0.0.0' } });

  expect(await localNetwork.getSubnet()).toEqual({ address: '127.0.0.5', netmask: '255.0.0.0' });
});

it('disables the internet reachability request', async () => {
  refresh.mockResolvedValue({ type: 'none' });

  await localNetwork.getSubnet();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('assumes a /24 when Android reports no netmask', async () => {
  refresh.mockResolvedValue({ type: 'wifi', details: { ipAddress: '127.0.0.5' } });

  expect(await localNetwork.getSubnet()).toEqual({ address: '127.0.0.5', netmask: '255.255.255.0' });
});

it.each([
  { type: 'cellular', details: {} },
  { type: 'none', details: null },
  { type: 'wifi', details: { ipAddress: '0.0.0.0', subnet: '0.0.0.0' } },
])('returns no subnet for %j', async (state) => {
  refresh.mockResolvedValue(state);

  expect(await localNetwork.getSubnet()).toBeNull();
});
