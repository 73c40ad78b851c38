import { MAX_LINK_QUALITY } from '../matter/threadTables';

export function formatRssi(rssi: number): string {
  return `${rssi} dBm`;
}

export function formatLinkQuality(quality: number): string {
  return `${quality} of ${MAX_LINK_QUALITY}`;
}

export function formatPercent(percent: number): string {
  return `${percent}%`;
}

/** A rate that would round to zero is shown as below 0.1%, since some messages were lost. */
export function formatErrorRate(fraction: number): string {
  const percent = (fraction * 100).toFixed(1);
  return fraction > 0 && percent === '0.0' ? '<0.1%' : `${percent}%`;
}

export function formatMilliseconds(durationMs: number): string {
  return durationMs < 1000 ? `${durationMs} ms` : `${(durationMs / 1000).toFixed(1)} s`;
}
