import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenProFeature } from '../../hooks/useOpenProFeature';
import { IconButton } from '../ui/IconButton';

/** The header buttons of a saved scan. */
export function SavedScanActions({ scanId }: { scanId: string }): ReactElement {
  const openProFeature = useOpenProFeature();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="creation"
        label="AI Diagnose"
        color="onHeader"
        onPress={() => openProFeature({ name: 'aiDiagnose', scanId })}
      />
      <IconButton
        icon="export-variant"
        label="Export"
        color="onHeader"
        onPress={() => openProFeature({ name: 'export', scanId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
});
