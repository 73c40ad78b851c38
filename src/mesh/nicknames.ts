import type { DeviceSnapshot, Snapshot } from './model';

export const MAX_NICKNAME_LENGTH = 40;

/** Nicknames keyed by extended address, or by accessory ID for a device that has none. */
export type Nicknames = Record<string, string>;

/** Lists the keys under which a device's nickname may be stored, the preferred one first. */
export function listNicknameKeys(device: DeviceSnapshot): string[] {
  const extAddress = device.extAddress ?? device.lastKnownState?.extAddress ?? null;
  return [extAddress, device.accessoryId].filter((key) => key !== null);
}

/** Trims the text and collapses inner whitespace, including pasted line breaks and zero-width spaces. */
function normalizeNickname(text: string): string {
  return text.replace(/[\s\u200b]+/g, ' ').trim();
}

/** Counts code points, so that an emoji is one character and not two. */
export function getNicknameLength(text: string): number {
  return Array.from(normalizeNickname(text)).length;
}

export function isValidNickname(text: string): boolean {
  const length = getNicknameLength(text);
  return length >= 1 && length <= MAX_NICKNAME_LENGTH;
}

/** Returns `nicknames` with the device's nickname replaced, or removed if `text` is null. */
export function replaceNickname(
  nicknames: Nicknames,
  device: DeviceSnapshot,
  text: string | null,
): Nicknames {
  const keys = listNicknameKeys(device);
  const [preferredKey] = keys;
  if (preferredKey === undefined) {
    throw new Error(`Device has no nickname key: deviceKey=${device.deviceKey}`);
  }
  if (text !== null && !isValidNickname(text)) {
    throw new RangeError(`Nickname length out of range: length=${getNicknameLength(text)}`);
  }
  const entries = Object.entries(nicknames).filter(([key]) => !keys.includes(key));
  if (text !== null) entries.push([preferredKey, normalizeNickname(text)]);
  return Object.fromEntries(entries);
}

export function applyNicknames(snapshot: Snapshot, nicknames: Nicknames): Snapshot {
  const nicknamesByKey = new Map(Object.entries(nicknames));
  const devices = snapshot.devices.map((device) => {
    const [nickname] = listNicknameKeys(device).flatMap((key) => nicknamesByKey.get(key) ?? []);
    return nickname === undefined ? device : { ...device, nickname };
  });
  return { ...snapshot, devices };
}
