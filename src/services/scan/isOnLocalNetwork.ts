import type { HomeTransport } from '../home/HomeTransport';

const LOCAL_NETWORK_TYPES = ['WIFI', 'ETHERNET'];

/**
 * `networkType` describes only the default route, which a VPN or Wi-Fi without internet moves
 * elsewhere, so any other type is checked against the interfaces.
 */
export async function isOnLocalNetwork(
  networkType: string | undefined,
  transport: Pick<HomeTransport, 'hasWifiInterface'>,
): Promise<boolean> {
  return LOCAL_NETWORK_TYPES.includes(networkType ?? '') || transport.hasWifiInterface();
}
