import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { CONTENT_COLUMN_STYLE, SCREEN_MARGIN } from '../../constants/layout';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface DetailHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Lines under the title. */
  children?: ReactNode;
  /** Spans the width under the icon and title. */
  footer?: ReactNode;
}

/** The header of a detail screen: a round outlined icon beside the title. */
export function DetailHeading(props: DetailHeadingProps): ReactElement {
  const { icon, tone = 'primary', title, children, footer } = props;
  const { colors, tones } = useTheme();
  return (
    <View style={[styles.band, { backgroundColor: colors.surface, borderColor: colors.divider }]}>
      <View style={styles.column}>
        <View style={styles.row}>
          <View style={[styles.ring, { borderColor: tones[tone].stroke }]}>
            <Icon name={icon} color={tones[tone].stroke} size={30} />
          </View>
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </View>
        </View>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { borderBottomWidth: 1 },
  column: { ...CONTENT_COLUMN_STYLE, gap: 16, padding: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  ring: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    borderWidth: 2,
  },
  text: { flex: 1, gap: 2 },
});
