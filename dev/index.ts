import './preview.css';

import { startPhone } from './phone/startPhone';
import { PHONE_FRAME_NAME, showStage } from './stage';

// The page loads twice: as the stage, and inside the stage's frame as the phone.
void (window.name === PHONE_FRAME_NAME ? startPhone() : showStage());
