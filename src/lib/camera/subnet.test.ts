import { listSubnetHosts } from './subnet';

it('omits the phone and the network and broadcast addresses', () => {
  expect(listSubnetHosts({ address: '127.0.0.10', netmask: '255.255.255.248' })).toEqual(['127.0.0.9', '127.0.0.11', '127.0.0.12', '127.0.0.13', '127.0.0.14']);
});

it.each(['255.255.255.0', '255.255.252.0', '255.0.0.0'])('lists one /24 for the netmask %s', (netmask) => {
  const hosts = listSubnetHosts({ address: '127.0.5.10', netmask });

  expect([hosts.length, hosts[0], hosts.at(-1)]).toEqual([253, '127.0.5.1', '127.0.5.254']);
});
