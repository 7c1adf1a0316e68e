import type { LonLat } from '../geo/coordinates';
import { formatWholeNumber } from '../units/units';

/** "1 trail", "1,204 trails" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatWholeNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "Free", "$26", "$7.50" */
export function formatPrice(priceUsd: number): string {
  if (priceUsd === 0) return 'Free';
  return `$${Number.isInteger(priceUsd) ? priceUsd : priceUsd.toFixed(2)}`;
}

/** "340 kB", "8.4 MB", "216 MB", "1.1 GB" */
export function formatByteSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) return `${Math.round(sizeBytes / 1e3)} kB`;
  if (sizeBytes < 9_950_000) return `${(sizeBytes / 1e6).toFixed(1)} MB`;
  if (sizeBytes < 999_500_000) return `${Math.round(sizeBytes / 1e6)} MB`;
  return `${Number((sizeBytes / 1e9).toFixed(1))} GB`;
}

/** "37.73234, -119.52014": latitude first, to about a meter. */
export function formatPosition([lon, lat]: LonLat): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Joins the present parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
