import type { DeviceSnapshot } from '../../mesh/model';
import { listNicknameKeys } from '../../mesh/nicknames';

type ActionName = 'identify' | 'timeSync' | 'configure' | 'nickname';

/** Says why each action does not apply to `device`. Null means that it does. */
export function getDisabledReasons(device: DeviceSnapshot): Record<ActionName, string | null> {
  const { isMatterNode, supportsIdentify, readError, connection } = device;
  // A read that failed or ended early does not show that the Identify cluster is absent.
  const maySupportIdentify = supportsIdentify || (isMatterNode && readError !== null);
  const cause = connection === 'bridged' ? 'It is behind a bridge.' : 'It does not use Matter.';
  const hasNicknameKey = listNicknameKeys(device).length > 0;
  return {
    identify: maySupportIdentify ? null : 'This accessory does not support Identify.',
    timeSync: isMatterNode ? null : `${cause} Set its clock in its own app.`,
    configure: isMatterNode ? null : `${cause} Configure it in its own app.`,
    nickname: hasNicknameKey ? null : 'A nickname needs its address, which this scan did not find.',
  };
}
