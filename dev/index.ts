import './preview.css';

import { PHONE_FRAME_NAME, showStage } from './stage';

// The page loads twice: as the stage, and inside the stage's frame as the phone.
if (window.name === PHONE_FRAME_NAME) {
  void import('./phone/startPhone').then(({ startPhone }) => startPhone());
} else {
  void showStage();
}
