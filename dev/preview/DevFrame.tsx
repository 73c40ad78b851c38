import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../src/components/ui/Icon';
import { useTheme } from '../../src/hooks/useTheme';
import type { FakeSettingsStore } from '../fakes/createFakeSettingsStore';
import { ScenarioPanel } from './ScenarioPanel';

const PHONE_WIDTH = 390;
const MIN_SIDE_PANEL_WINDOW_WIDTH = 900;

interface DevFrameProps {
  settings: FakeSettingsStore;
  app: ReactElement;
}

/** Puts the scenario control beside the app in a wide window, and behind a handle in a narrow one. */
export function DevFrame({ settings, app }: DevFrameProps): ReactElement {
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= MIN_SIDE_PANEL_WINDOW_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const background = { backgroundColor: colors.background };
  const narrowPanelStyle = isPanelOpen ? StyleSheet.absoluteFill : styles.hidden;
  return (
    <View style={[styles.frame, background]}>
      <View style={isWide ? [styles.phone, { borderColor: colors.divider }] : styles.fill}>
        {app}
      </View>
      <ScrollView
        style={[isWide ? styles.sidePanel : narrowPanelStyle, background]}
        contentContainerStyle={styles.panelContent}
      >
        <ScenarioPanel settings={settings} />
      </ScrollView>
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Scenario control"
          hitSlop={12}
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={[styles.handle, { backgroundColor: colors.outline }]}
        >
          <Icon name={isPanelOpen ? 'close' : 'tune'} color={colors.surface} size={12} />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  phone: { width: PHONE_WIDTH, maxHeight: 900, borderWidth: 1, overflow: 'hidden' },
  sidePanel: { maxWidth: 640 },
  panelContent: { paddingHorizontal: 24, paddingVertical: 40 },
  handle: {
    position: 'absolute',
    right: 0,
    bottom: 10,
    justifyContent: 'center',
    height: 36,
    paddingHorizontal: 2,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
  },
});
