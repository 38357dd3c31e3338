import { expect, fastForward, openPhone, openTab, pressButton, test } from './phone';

test('a new user shares the clip of a hard braking two taps after opening Library', async ({
  page,
}) => {
  await openPhone(page, { isFirstLaunch: true });
  for (const name of ['Continue', 'Continue', 'Get started']) {
    await pressButton(page, name);
  }
  await pressButton(page, 'Record');
  await expect(page.getByRole('button', { name: 'Stop' })).toBeVisible();
  await fastForward(page, 30);
  await page.evaluate(() => window.simulator.car.brakeHard());
  await fastForward(page, 20);
  await pressButton(page, /^Stop/);
  await pressButton(page, 'Done');
  await openTab(page, 'Library');

  await pressButton(page, /^Hard braking at/);
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);

  expect(download.suggestedFilename()).toMatch(/^Wayreel 2027-01-10 14\.\d\d\.\d\d\.mp4$/);
  const { eventS, firstPlayedS } = await page.evaluate(() => {
    const { library } = window.simulator.services;
    return {
      eventS: library.listTrips({ filter: 'all', tripLimit: 1 }).items[0].events[0].offsetS,
      firstPlayedS: document.querySelector('video')!.played.start(0),
    };
  });
  expect(eventS - firstPlayedS).toBeGreaterThan(4);
  expect(eventS - firstPlayedS).toBeLessThan(7);
});

test('dragging the scrubber seeks the video', async ({ page }) => {
  await openPhone(page, { path: '/library' });
  await page.evaluate(async () => {
    await window.simulator.services.recording.startRecording();
    await window.simulator.fastForward(40);
    await window.simulator.services.recording.stopRecording();
  });
  await pressButton(page, /^Clip at/);
  await pressButton(page, 'Pause');

  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(x + width * 0.2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.75, y + height / 2, { steps: 5 });
  await page.mouse.up();

  const getPlayedFraction = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime / video.duration);
  await expect.poll(getPlayedFraction).toBeCloseTo(0.75, 1);
});

test('the player continues into the next clip of the trip', async ({ page }) => {
  await openPhone(page, { path: '/library' });
  await page.evaluate(async () => {
    const { recording } = window.simulator.services;
    await recording.startRecording();
    await window.simulator.fastForward(2);
    await recording.switchCamera();
    await window.simulator.fastForward(20);
    await recording.stopRecording();
  });
  await pressButton(page, /^Clip at/);

  await expect(page.getByText(/^Clip 2 of 2/)).toBeVisible();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
});
