import { expect, openPhone, pressButton, test } from '../browser/phone';
import { captureMainScreen, captureState } from './capture';

test('map', async ({ page }) => {
  await openPhone(page);
  await captureState(page, 'map');
});
