import { useState } from 'react';
import { useScanAnalysis } from '../../hooks/useScanAnalysis';
import type { DeviceSnapshot } from '../../mesh/model';

export interface ActionTarget {
  device: DeviceSnapshot;
  accessoryId: string;
}

export const MISSING_TARGET_MESSAGE = 'It is not in the latest scan. Scan again to look for it.';

/**
 * Finds an accessory in the latest scan, once. A scan that ends in the background and lacks the
 * accessory must not unmount a form with pending changes.
 */
export function useActionTarget(deviceKey: string): ActionTarget | null {
  const [device] = useState(useScanAnalysis().analysis?.graph.findDevice(deviceKey));
  return device?.accessoryId ? { device, accessoryId: device.accessoryId } : null;
}
