import type { Subnet } from '@/types/camera-capabilities';

const OCTET_VALUE_COUNT = 256;

function getLastOctet(dottedDecimal: string): number {
  return Number(dottedDecimal.split('.').at(-1));
}

/** Returns the other hosts of `subnet`. A subnet larger than a /24 is limited to the /24 that contains the phone. */
export function listSubnetHosts({ address, netmask }: Subnet): string[] {
  const addressCount = OCTET_VALUE_COUNT - getLastOctet(netmask);
  const networkOctet = getLastOctet(address) & getLastOctet(netmask);
  const addresses = Array.from({ length: addressCount }, (_, index) => address.replace(/\d+$/, String(networkOctet + index)));
  // The first and the last are the network and broadcast addresses.
  return addresses.slice(1, -1).filter(host => host !== address);
}
