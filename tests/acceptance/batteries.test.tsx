import { screen } from '@testing-library/react-native';
import { createCapture } from '../../dev/homes/createCapture';
import { createBattery } from '../../dev/homes/demoAttributes';
import { openTab, pressControl, renderScannedApp } from '../support/renderApp';

function listSensorNames() {
  return screen.getAllByText(/ sensor$/).map(({ props }) => props.children);
}

test('acceptance check 7: of batteries at 15%, 50% and unknown, <20% lists only the first', async () => {
  const nodes = [
    { name: 'Plug', rloc16: 0x0400 },
    { name: 'Window sensor', rloc16: 0x0401, attributes: createBattery(15, 'CR2032') },
    { name: 'Leak sensor', rloc16: 0x0402, attributes: createBattery(50, 'CR2032') },
    { name: 'Door sensor', rloc16: 0x0403 },
  ];
  await renderScannedApp({ capture: createCapture({ nodes }) });
  await openTab('Batteries');
  expect(listSensorNames()).toEqual(['Window sensor', 'Leak sensor', 'Door sensor']);

  await pressControl('<20%', 'radio');

  expect(listSensorNames()).toEqual(['Window sensor']);
  expect(screen.getByText('15%')).toBeVisible();
});
