import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from '../ui/ListRow';
import { Touchable } from '../ui/Touchable';

const LABEL = 'Include names';

interface IncludeNamesRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is under the minimum touch size. */
export function IncludeNamesRow({ value, onChange }: IncludeNamesRowProps): ReactElement {
  const subtitle = value ? 'Of devices, rooms and networks' : 'Names stay on this phone';
  return (
    <Touchable
      role="switch"
      aria-label={LABEL}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
    >
      <View aria-hidden style={styles.content}>
        <ListRow
          icon="tag-outline"
          title={LABEL}
          subtitle={subtitle}
          trailing={<Switch value={value} />}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
