import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, SCREEN_MARGIN } from '../../constants/layout';
import { useOpenProFeature } from '../../hooks/useOpenProFeature';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/IconButton';
import { HomeMenu } from './HomeMenu';

/** The brand bar above each home tab. `children` is its title. */
export function HomeHeader({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top;
  const openProFeature = useOpenProFeature();
  return (
    <View role="banner" style={{ paddingTop, backgroundColor: colors.header }}>
      <View style={styles.bar}>
        <View style={styles.title}>{children}</View>
        <IconButton
          icon="history"
          label="History"
          color="onHeader"
          onPress={() => openProFeature({ name: 'history' })}
        />
        <HomeMenu />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
    paddingVertical: 4,
  },
  title: { flex: 1 },
});
