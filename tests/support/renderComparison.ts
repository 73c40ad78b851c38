import { fireEvent, screen } from '@testing-library/react-native';
import { renderScannedApp } from './renderApp';
import { pressControl, pressScan } from './userEvents';

/** Toggles the checkboxes of History, where index 0 is the newest scan. */
export function selectScans(...rowIndexes) {
  for (const index of rowIndexes) fireEvent.press(screen.getAllByRole('checkbox')[index]);
}

/** Scans both captures as a Pro user, then opens Compare from History. */
export async function renderComparison(olderCapture, newerCapture) {
  const app = await renderScannedApp({ tier: 'pro', capture: olderCapture });
  await app.changeSettings({ capture: newerCapture });
  await pressScan();
  await pressControl('History');
  selectScans(0, 1);
  await pressControl('Compare');
}
