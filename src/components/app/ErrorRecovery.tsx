import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Replaces the app after a render error. The stores live above it, so no data is touched. */
export function ErrorRecovery({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useTheme();
  const statusBarHeight = useSafeAreaInsets().top;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={{ height: statusBarHeight, backgroundColor: colors.header }} />
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Meshglass could not show this screen. Your scans, nicknames and settings are safe."
      >
        <Button label="Back to the start" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
