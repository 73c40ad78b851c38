import '../support/mockSwipeable';
import { screen } from '@testing-library/react-native';
import { compareScans } from '../support/compareScans';
import { createSmallHome, LAMP_CHILD_RLOC16, PLUG_CHILD_RLOC16 } from '../support/createSmallHome';
import { pressControl, renderApp } from '../support/renderApp';

test('acceptance check 8: on the free tier, History opens the Unlock sheet', async () => {
  await renderApp({ tier: 'free' });

  await pressControl('History');

  expect(screen.getByRole('heading', { name: 'Meshglass Pro' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Buy for $6.99' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeEnabled();
});

test('acceptance check 9: Compare shows a parent change for a child that moved', async () => {
  await compareScans(
    createSmallHome({ name: 'Sensor', rloc16: PLUG_CHILD_RLOC16 }),
    createSmallHome({ name: 'Sensor', rloc16: LAMP_CHILD_RLOC16 }),
  );

  expect(screen.getByRole('heading', { name: 'Parent changes' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Sensor/ })).toHaveTextContent(/Plug → Lamp/);
});
