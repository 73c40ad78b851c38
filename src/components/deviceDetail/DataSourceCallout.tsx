import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Callout } from '../ui/Callout';
import { describeDataSource } from './describeDataSource';
import type { DeviceSectionProps } from './DeviceSectionProps';
import { useRescanAction } from './useRescanAction';

/** Says why the sections below it lack some values. */
export function DataSourceCallout({ device, scanId }: DeviceSectionProps): ReactElement | null {
  const rescanAction = useRescanAction(scanId);
  if (!device.reachable) return null;
  if (device.readError !== null) {
    return (
      <Callout
        tone="warning"
        title="Some values are missing"
        message="It answered only part of what the scan asked."
        action={rescanAction}
        style={styles.callout}
      />
    );
  }
  const note = describeDataSource(device);
  return note && <Callout tone="primary" {...note} style={styles.callout} />;
}

const styles = StyleSheet.create({
  callout: { marginTop: 16 },
});
