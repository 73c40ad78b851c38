import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

export function AnalysisProgress(): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.content}>
        <ActivityIndicator size="large" color={colors.primary} style={styles.spinner} />
        <AppText variant="heading" style={styles.text}>
          Waiting for the answer
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          This can take a minute or two. You can go to other screens, but keep Meshglass open.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SCREEN_MARGIN },
  content: { gap: 6, paddingHorizontal: 24, paddingVertical: 32 },
  spinner: { marginBottom: 12 },
  text: { textAlign: 'center' },
});
