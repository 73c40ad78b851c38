import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface HeaderTitleProps {
  title: string;
  subtitle?: string | null;
  hasMenu?: boolean;
}

export function HeaderTitle({ title, subtitle, hasMenu = false }: HeaderTitleProps): ReactElement {
  const { colors } = useTheme();
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <View>
      <View style={styles.row}>
        <AppText
          {...lineProps}
          role="heading"
          variant="title"
          color="onHeader"
          style={styles.title}
        >
          {title}
        </AppText>
        {hasMenu && <Icon name="chevron-down" color={colors.onHeader} size={22} />}
      </View>
      {subtitle ? (
        <AppText {...lineProps} numberOfLines={2} variant="secondary" color="onHeaderSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1 },
});
