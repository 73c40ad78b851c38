import { getDisplayName } from '../devices';
import type { DeviceSnapshot } from '../model';

/** Numeric collation puts "Lamp 2" before "Lamp 10". */
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

export function sortByName(devices: DeviceSnapshot[]): DeviceSnapshot[] {
  return [...devices].sort((first, second) =>
    NAME_COLLATOR.compare(getDisplayName(first), getDisplayName(second)),
  );
}
