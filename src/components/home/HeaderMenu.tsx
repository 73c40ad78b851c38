import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import type { IconName } from '../../constants/icons';
import { CARD_RADIUS, HEADER_HEIGHT } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';

export interface MenuOption {
  key: string;
  label: string;
  icon: IconName;
  badge?: string;
  onPress: () => void;
}

interface HeaderMenuProps {
  options: MenuOption[];
  alignment: 'flex-start' | 'flex-end';
  renderAnchor: (openMenu: () => void) => ReactElement;
}

/** A menu that drops from one end of the home header. */
export function HeaderMenu({ options, alignment, renderAnchor }: HeaderMenuProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderAnchor(() => setIsOpen(true))}
      {isOpen && (
        <Portal>
          <Modal
            visible
            onDismiss={() => setIsOpen(false)}
            overlayAccessibilityLabel="Close menu"
            style={[styles.overlay, { alignItems: alignment }]}
            contentContainerStyle={[styles.menu, { backgroundColor: colors.surface }]}
          >
            <ScrollView role="menu">
              {options.map(({ key, label, icon, badge, onPress }) => (
                <Touchable
                  key={key}
                  role="menuitem"
                  aria-label={label}
                  style={styles.option}
                  onPress={() => {
                    setIsOpen(false);
                    onPress();
                  }}
                >
                  <Icon name={icon} color={colors.primary} size={22} />
                  <AppText style={styles.label}>{label}</AppText>
                  {badge ? <StatusPill label={badge} tone="primary" /> : null}
                </Touchable>
              ))}
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-start', padding: 8, paddingTop: HEADER_HEIGHT - 4 },
  menu: {
    minWidth: 230,
    maxWidth: 340,
    maxHeight: '100%',
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingHorizontal: 16,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
