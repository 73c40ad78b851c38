import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeDiagnosis } from '../../format/describeDiagnosis';
import { useOpenDevice } from '../../hooks/useOpenDevice';
import { getDisplayName } from '../../mesh/devices';
import type { Diagnosis } from '../../mesh/diagnosis/diagnoseDevices';
import type { MeshGraph } from '../../mesh/MeshGraph';
import type { DeviceSnapshot } from '../../mesh/model';
import { Callout } from '../ui/Callout';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { useRescanAction } from './useRescanAction';

/** Returns the other device that the explanation points to, if any. */
function findRelatedDevice(
  diagnosis: Diagnosis,
  device: DeviceSnapshot,
  graph: MeshGraph,
): DeviceSnapshot | undefined {
  if (diagnosis.cause === 'parentOffline') return diagnosis.parent;
  if (diagnosis.cause === 'frequentParentChanges') return graph.findDevice(device.parentKey);
  if (diagnosis.cause !== 'weakHop') return undefined;
  const { source, target } = diagnosis.hop;
  return source === device ? target : source;
}

export function DiagnosisCallout({
  device,
  analysis,
  scanId,
}: DeviceSectionProps): ReactElement | null {
  const openDevice = useOpenDevice(scanId);
  const rescanAction = useRescanAction(scanId);
  const diagnosis = analysis.diagnoses.get(device.deviceKey);
  if (!diagnosis) return null;

  const relatedDevice = findRelatedDevice(diagnosis, device, analysis.graph);
  const action = relatedDevice
    ? {
        label: `Open ${getDisplayName(relatedDevice)}`,
        onPress: () => openDevice(relatedDevice.deviceKey),
      }
    : rescanAction;
  return (
    <Callout {...describeDiagnosis(diagnosis, device)} action={action} style={styles.callout} />
  );
}

const styles = StyleSheet.create({
  callout: { marginTop: 16 },
});
