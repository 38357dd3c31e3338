import { useStore } from 'zustand';

import { useServices } from '../contexts/ServicesContext';
import { type BannerContent, describeGuidance } from '../utils/describeGuidance';
import { useFormatter } from './useFormatter';

export function useManeuverBanner(): BannerContent {
  return describeGuidance(useStore(useServices().guidance.store), useFormatter());
}
