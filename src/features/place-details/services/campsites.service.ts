import type { SiteFilter } from '@/features/places';
import { formatLivePrice, type SiteAvailability } from '@/features/watches';
import { formatPrice, joinDetails } from '@/shared/format';
import { METERS_PER_FOOT, type UnitSystem } from '@/shared/units';

import { HOOKUPS, SHADE_LABELS, SITE_KIND_LABELS } from '../placeDetails.config';
import type { Campsite } from '../types';

const siteCodeCollator = new Intl.Collator('en-US', { numeric: true });

function matchesSiteFilter(site: Campsite, filter: SiteFilter): boolean {
  const { kind, hookups = [], minVehicleFt, shade, petsAllowed, waterAvailable } = filter;
  return [
    !kind || site.kind === kind || site.kind === 'both',
    hookups.every((hookup) => site.hookups.includes(hookup)),
    !minVehicleFt || (site.maxVehicleFt ?? 0) >= minVehicleFt,
    !shade || site.shade === 'partial' || site.shade === 'full',
    !petsAllowed || site.petsAllowed,
    !waterAvailable || site.waterAvailable,
  ].every(Boolean);
}

/** Returns the sites known to meet `filter`, with site 2 before site 10. */
export function selectSites(sites: Campsite[], filter: SiteFilter): Campsite[] {
  return sites
    .filter((site) => matchesSiteFilter(site, filter))
    .sort((first, second) => siteCodeCollator.compare(first.siteCode, second.siteCode));
}

/** "35 ft" or "10.6 m". Meters are rounded down, because the length is a limit. */
export function formatVehicleLength(lengthFt: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'imperial') return `${lengthFt} ft`;
  return `${Math.floor(lengthFt * METERS_PER_FOOT * 10) / 10} m`;
}

/** "Site A12", or the name of a site that has one. */
export function formatSiteName({ siteCode }: Campsite): string {
  return /[a-z]{4}/i.test(siteCode) ? siteCode : `Site ${siteCode}`;
}

/** "Tent or RV", "Group · Walk-in · Tent only" */
export function formatSiteType({ isGroup, typeName, kind }: Campsite): string {
  return joinDetails(isGroup && 'Group', typeName, kind && SITE_KIND_LABELS[kind]);
}

/** The live price for the chosen nights, else the agency's fee for the site, else null. */
export function formatSitePrice(
  { priceUsd }: Campsite,
  availability: SiteAvailability | undefined,
): string | null {
  return formatLivePrice(availability) ?? (priceUsd === null ? null : formatPrice(priceUsd));
}

/** "Up to 35 ft · Full hookups · Some shade". Omits unknown facts. */
export function formatSiteFacts(site: Campsite, unitSystem: UnitSystem): string {
  const { maxVehicleFt, hookups, shade, accessible } = site;
  return joinDetails(
    maxVehicleFt !== null && `Up to ${formatVehicleLength(maxVehicleFt, unitSystem)}`,
    hookups.length === HOOKUPS.length
      ? 'Full hookups'
      : hookups.length > 0 && `Hookups: ${hookups.join(', ')}`,
    shade && SHADE_LABELS[shade],
    accessible && 'Accessible',
  );
}
