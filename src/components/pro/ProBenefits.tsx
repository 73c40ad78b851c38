import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../ui/ListRow';

export function ProBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      <ListRow icon="history" title="History and compare" subtitle="See whether a change helped" />
      <ListRow
        icon="creation"
        title="AI diagnosis"
        subtitle="With your own key. You see what is sent"
      />
      <ListRow
        icon="export-variant"
        title="JSON export"
        subtitle="The whole scan, for scripts or support"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' padding, which aligns their icons with the sheet's title.
  list: { marginHorizontal: -14, marginVertical: -4 },
});
