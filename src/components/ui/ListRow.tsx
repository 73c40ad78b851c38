import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/** The width of a long word at the default text size. */
const MIN_TEXT_WIDTH = 120;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A further line that spans the row, under `trailing` too. */
  note?: string | null;
  icon?: IconName;
  iconTone?: Tone | 'leader';
  /** Moves under the text when the row is too narrow for both. */
  trailing?: ReactNode;
  /** Ends the subtitle's line. `trailing` then ends the title's line instead of spanning both. */
  subtitleTrailing?: ReactElement;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

function Line({ children, trailing }: { children: ReactNode; trailing: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
      {trailing}
    </View>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, note, icon, iconTone, trailing, subtitleTrailing, onPress } = props;
  const { colors } = useTheme();
  const titleText = <AppText variant="bodyStrong">{title}</AppText>;
  const subtitleText = subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null;
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={iconTone} />}
      <View style={styles.body}>
        {subtitleTrailing ? (
          <>
            <Line trailing={trailing}>{titleText}</Line>
            <Line trailing={subtitleTrailing}>{subtitleText}</Line>
          </>
        ) : (
          <Line trailing={trailing}>
            {titleText}
            {subtitleText}
          </Line>
        )}
        {note ? <AppText variant="secondary">{note}</AppText> : null}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-right" color={colors.outline} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  body: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginLeft: -8, marginRight: -4 },
});
