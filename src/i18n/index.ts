import { app } from './en/app';
import { car } from './en/car';
import { clip } from './en/clip';
import { common } from './en/common';
import { drive } from './en/drive';
import { guidance } from './en/guidance';
import { library } from './en/library';
import { map } from './en/map';
import { onboarding } from './en/onboarding';
import { plan } from './en/plan';
import { recording } from './en/recording';
import { regions } from './en/regions';
import { routes } from './en/routes';
import { settings } from './en/settings';
import { system } from './en/system';
import { trip } from './en/trip';

/** All text that users see or hear, by area. */
export const strings = {
  app,
  car,
  clip,
  common,
  drive,
  guidance,
  library,
  map,
  onboarding,
  plan,
  recording,
  regions,
  routes,
  settings,
  system,
  trip,
};
