import { checkLocalNetworkAccess } from '@generac/react-native-local-network-permission';
import { configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { localNetwork } from './local-network';

jest.mock('@generac/react-native-local-network-permission', () => ({ checkLocalNetworkAccess: jest.fn() }));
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

it('reports a granted permission without a delay', async () => {
  checkLocalNetworkAccess.mockResolvedValue(true);

  expect(await localNetwork.requestPermission()).toBe(true);
});

it.each([true, false])('reports the answer %s to a prompt, not the denial that precedes it', async (isGranted) => {
  checkLocalNetworkAccess.mockResolvedValue(false);
  AppState.currentState = 'inactive';
  const permission = localNetwork.requestPermission();
  await jest.advanceTimersByTimeAsync(5000);

  checkLocalNetworkAccess.mockResolvedValue(isGranted);
  AppState.currentState = 'active';
  await jest.advanceTimersByTimeAsync(500);

  expect(await permission).toBe(isGranted);
});
