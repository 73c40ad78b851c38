import type { ScanAnalysis } from '../../mesh/diagnosis/analyzeSnapshot';
import type { DeviceSnapshot } from '../../mesh/model';

export interface DeviceSectionProps {
  device: DeviceSnapshot;
  analysis: ScanAnalysis;
  /** Set for a scan opened from History, and undefined for the latest scan. */
  scanId: string | undefined;
}
