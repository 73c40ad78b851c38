import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { Touchable } from '../ui/Touchable';
import { type MenuOption, HeaderMenu } from './HeaderMenu';
import { HeaderTitle } from './HeaderTitle';

/** The scanned home's name. With several homes it opens a menu, and a choice scans that home. */
export function HomePicker({ subtitle }: { subtitle: string | null }): ReactElement {
  const homes = useAppStore('homes', (state) => state.homes);
  const scan = useAppStore('snapshots', (state) => state.latest?.scan);
  const startScan = useAppStore('scan', (state) => state.startScan);
  const stopScan = useAppStore('scan', (state) => state.stopScan);
  const title = scan?.homeName ?? 'Meshglass';
  if (homes.length < 2) return <HeaderTitle title={title} subtitle={subtitle} />;

  const options = homes.map(({ id, name }): MenuOption => ({
    key: id,
    label: name,
    icon: id === scan?.homeId ? 'check' : 'home-outline',
    onPress: () => {
      stopScan();
      void startScan(id);
    },
  }));
  return (
    <HeaderMenu
      alignment="flex-start"
      options={options}
      renderAnchor={(openMenu) => (
        <Touchable aria-label={`${title}, choose a home`} onPress={openMenu}>
          <HeaderTitle title={title} subtitle={subtitle} hasMenu />
        </Touchable>
      )}
    />
  );
}
