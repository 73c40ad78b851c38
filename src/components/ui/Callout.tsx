import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconName } from '../../constants/icons';
import { CARD_RADIUS } from '../../constants/layout';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICONS_BY_TONE: Record<Tone, IconName> = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export interface CalloutProps {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A tinted box for an explanation or an inline result. */
export function Callout({ tone, title, message, icon, action, style }: CalloutProps): ReactElement {
  const { container, text } = useTheme().tones[tone];
  return (
    <View aria-live="polite" style={[styles.callout, { backgroundColor: container }, style]}>
      <Icon name={icon ?? ICONS_BY_TONE[tone]} color={text} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText tone={tone} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" tone={tone} style={styles.actionLabel}>
              {action.label}
            </AppText>
            <Icon name="chevron-right" color={text} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: CARD_RADIUS },
  body: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { flexDirection: 'row', alignItems: 'center', marginBottom: -12, paddingVertical: 12 },
  actionLabel: { flexShrink: 1 },
});
