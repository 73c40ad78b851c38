import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { FLOATING_BAR_HEIGHT } from '../../constants/layout';
import type { Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** The next step, usually a button. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show: first use, no match, or an error. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { title, message, icon, tone, illustration, children } = props;
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size={88} />)}
      <AppText role="heading" variant="title" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    paddingBottom: FLOATING_BAR_HEIGHT,
  },
  text: { maxWidth: 420, textAlign: 'center' },
  title: { marginTop: 20, marginBottom: 8 },
  actions: { width: '100%', maxWidth: 340, gap: 8, marginTop: 24 },
});
