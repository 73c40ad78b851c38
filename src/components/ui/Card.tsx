import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { CARD_RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

interface CardProps {
  /** Each child is one row; the card draws a divider between rows. */
  children: ReactNode;
  /** For a card on a surface, such as in a sheet: grey and without a shadow. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isInset = false, style }: CardProps): ReactElement {
  const { colors, shadows } = useTheme();
  const appearance = isInset
    ? { backgroundColor: colors.background }
    : { backgroundColor: colors.surface, boxShadow: shadows.card };
  return (
    <View style={[styles.card, appearance, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS },
});
