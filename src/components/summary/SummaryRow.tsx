import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Touchable } from '../ui/Touchable';

interface SummaryRowProps {
  icon: IconName;
  tone: 'leader' | 'warning';
  title: string;
  /** Continues the title in a lighter weight. */
  suffix?: string;
  subtitle?: string;
  onPress: () => void;
}

export function SummaryRow({
  icon,
  tone,
  title,
  suffix,
  subtitle,
  onPress,
}: SummaryRowProps): ReactElement {
  const { colors } = useTheme();
  const textProps = { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE, style: styles.title };
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconBadge icon={icon} tone={tone} size={28} />
      <View style={styles.text}>
        <AppText
          {...textProps}
          variant="bodyStrong"
          tone={tone === 'warning' ? tone : undefined}
          numberOfLines={2}
        >
          {title}
          {suffix ? <AppText {...textProps} color="secondaryText">{` ${suffix}`}</AppText> : null}
        </AppText>
        {subtitle ? (
          <AppText {...textProps} variant="secondary" style={styles.subtitle}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" color={colors.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 7,
  },
  text: { flex: 1, marginLeft: 10 },
  title: { fontSize: 14, lineHeight: 19 },
  subtitle: { fontSize: 12, lineHeight: 16 },
});
