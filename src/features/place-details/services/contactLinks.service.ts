import { Platform } from 'react-native';

import type { Place } from '@/features/places';

/** Returns a link for the phone's maps app. It uses coordinates, because names are ambiguous. */
export function buildDirectionsUrl({ lat, lon }: Pick<Place, 'lat' | 'lon'>): string {
  const position = `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return Platform.select({
    android: `geo:${position}?q=${position}`,
    default: `https://maps.apple.com/?daddr=${position}`,
  });
}

/** "(209) 372-0200 ext. 3" becomes "tel:2093720200,3"; the comma pauses before the extension. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/ext\.?/, ',').replace(/[^\d+,]/g, '')}`;
}
