import { expect, fastForward, test } from './phone';
import { openStage, pressCarButton } from './stage';

test('recording from the car display shows REC on the phone and saves a clip', async ({ page }) => {
  const { car, phone } = await openStage(page);
  await page.getByRole('switch', { name: 'Car display connected' }).click();

  await pressCarButton(car, 'Record');
  await expect(phone.getByText(/^REC \d/).filter({ visible: true })).toBeVisible();
  await expect(car.getByText(/Phone is recording/)).toBeVisible();

  await fastForward(phone, 3);
  await pressCarButton(car, 'Stop');
  await expect(car.getByText('Not recording')).toBeVisible();
  await expect(
    phone
      .getByText(/^1 clip/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});
