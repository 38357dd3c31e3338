import type { IconName } from '../types/icon';
import type { Place } from '../types/place';

const PLACE_ICONS: Record<NonNullable<Place['category']>, IconName> = {
  evCharging: 'flash',
  fuel: 'water',
  parking: 'car',
  food: 'restaurant',
  restArea: 'cafe',
  town: 'business',
  street: 'trail-sign',
  address: 'home',
};

export function getPlaceIcon(category: Place['category']): IconName {
  return category ? PLACE_ICONS[category] : 'location';
}
