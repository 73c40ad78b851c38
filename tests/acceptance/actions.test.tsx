import { screen } from '@testing-library/react-native';
import { renderAccessory, typeSetting } from '../support/renderAccessory';
import { pressControl } from '../support/renderApp';

test('acceptance check 4: 150 for a transition time with a maximum of 100 is not written', async () => {
  // The dev gateway reports the maximum of 100 s for this accessory ID.
  const { writeAttribute } = await renderAccessory({ '1/8/16': 10 }, { id: 'bedroom-lamp' });
  await pressControl('Configure');

  typeSetting('Fade time', '150');
  await pressControl('Apply');

  expect(screen.getByText('Enter a value from 0 to 100 s.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  expect(writeAttribute).not.toHaveBeenCalled();
});

test('acceptance check 5: a pending power-on behavior is written only on Apply', async () => {
  const { services, writeAttribute, readRows } = await renderAccessory({ '1/6/16387': 0 });
  await pressControl('Configure');
  await pressControl('Previous', 'radio');
  expect(screen.getByText('Pending')).toBeVisible();
  expect(writeAttribute).not.toHaveBeenCalled();

  await pressControl('Apply');

  expect(screen.getByText('Applied')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Previous' })).toBeChecked();
  expect(await services.homeGateway.readSettings('a1')).toMatchObject([{ value: null }]);
  expect(await readRows('configChanges')).toMatchObject([
    { accessoryId: 'a1', attribute: '1/6/16387', oldValue: 0, newValue: null, status: 'applied' },
  ]);
});

test('acceptance check 6: Time sync corrects a clock that is 300 s behind', async () => {
  const { services, readRows } = await renderAccessory({ '0/56/0': { driftSec: -300 } });
  await pressControl('Time sync');
  expect(screen.getByText('−300 s')).toBeVisible();

  await pressControl('Apply');

  expect(screen.getByText('0 s')).toBeVisible();
  expect(await services.homeGateway.readTime('a1')).toMatchObject({ driftSec: 0 });
  expect(await readRows('timeSyncRecords')).toMatchObject([
    { accessoryId: 'a1', driftSec: -300, appliedAt: expect.any(String) },
  ]);
});
