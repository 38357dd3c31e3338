import { loadAsync } from 'expo-font';

import { fontFiles } from '../src/theme/fontFiles';

export const PHONE_FRAME_NAME = 'phone';

const PHONE_HEIGHT_WITH_MARGIN = 910;

/** Builds the page around the phone. The phone's page renders into `#controls` and `#car-display`. */
export async function showStage(): Promise<void> {
  await loadAsync(fontFiles);
  document.body.className = 'stage';
  document.body.innerHTML = `
    <iframe name="${PHONE_FRAME_NAME}" title="Phone" allow="autoplay; fullscreen"></iframe>
    <aside><div id="car-display"></div><div id="controls"></div></aside>`;
  const frame = document.querySelector('iframe')!;
  frame.src = window.location.href;

  function fitPhoneToWindow(): void {
    frame.style.zoom = String(Math.min(1, window.innerHeight / PHONE_HEIGHT_WITH_MARGIN));
  }
  fitPhoneToWindow();
  window.addEventListener('resize', fitPhoneToWindow);
}

export function rotatePhone(): void {
  window.frameElement?.classList.toggle('landscape');
}
