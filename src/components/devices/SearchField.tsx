import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { FontFamily, MAX_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const { colors, shadows } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, boxShadow: shadows.card }]}>
      <Icon name="magnify" color={colors.secondaryText} size={22} />
      <TextInput
        role="searchbox"
        aria-label="Search by name or room"
        placeholder="Name or room"
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primary}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, borderRadius: 28 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 8,
    fontFamily: FontFamily.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
