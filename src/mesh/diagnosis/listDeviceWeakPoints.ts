import type { DeviceSnapshot, WeakPoint } from '../model';

/** A weak link counts against both of its routers, unless it is redundant. */
export function listDeviceWeakPoints(weakPoints: WeakPoint[], device: DeviceSnapshot): WeakPoint[] {
  return weakPoints.filter(
    ({ deviceKey, peerKey, isRedundant }) =>
      !isRedundant && (deviceKey === device.deviceKey || peerKey === device.deviceKey),
  );
}
