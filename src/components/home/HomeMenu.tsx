import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenProFeature } from '../../hooks/useOpenProFeature';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { IconButton } from '../ui/IconButton';
import { type MenuOption, HeaderMenu } from './HeaderMenu';

export function HomeMenu(): ReactElement {
  const navigation = useRootNavigation();
  const openProFeature = useOpenProFeature();
  const badge = useAppStore('pro', (state) => state.proUnlocked) ? undefined : 'Pro';
  const options: MenuOption[] = [
    {
      key: 'aiDiagnose',
      label: 'AI Diagnose',
      icon: 'creation',
      badge,
      onPress: () => openProFeature({ name: 'aiDiagnose' }),
    },
    {
      key: 'export',
      label: 'Export',
      icon: 'export-variant',
      badge,
      onPress: () => openProFeature({ name: 'export' }),
    },
    {
      key: 'settings',
      label: 'Settings',
      icon: 'cog-outline',
      onPress: () => navigation.navigate('Settings'),
    },
  ];
  return (
    <HeaderMenu
      alignment="flex-end"
      options={options}
      renderAnchor={(openMenu) => (
        <IconButton icon="dots-vertical" label="More" color="onHeader" onPress={openMenu} />
      )}
    />
  );
}
