import type { IndexEntry } from '@/shared/placeIndex';

const PLACES_PER_CLUSTER = 50;
const FEATURES = [
  'Lake',
  'Creek',
  'Ridge',
  'Peak',
  'Falls',
  'Meadow',
  'River',
  'Spring',
  'Pass',
  'Rock',
  'Hill',
  'Valley',
];
const SYLLABLES = [...'bcdfghklmnprstvw'].flatMap((consonant) =>
  [...'aeiou'].map((vowel) => consonant + vowel),
);

/** Returns clustered places across the US, in the national mix of kinds, from a fixed seed. */
export function generateIndexEntries(count: number): IndexEntry[] {
  let seed = 7;
  const getRandom = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const chooseItem = <Item>(items: readonly Item[]) =>
    items[Math.floor(getRandom() * items.length)] as Item;
  const createWord = () => chooseItem(SYLLABLES) + chooseItem(SYLLABLES) + chooseItem(SYLLABLES);
  const clusters = Array.from({ length: count / PLACES_PER_CLUSTER }, () => ({
    lon: -123 + 51 * getRandom(),
    lat: 26 + 22.5 * getRandom(),
    areaName: `${createWord()} Forest`,
  }));
  clusters.push({ lon: -119.55, lat: 37.74, areaName: 'Yosemite National Park' });

  return Array.from({ length: count }, (_, index) => {
    const { lon, lat, areaName } = chooseItem(clusters);
    const otherKind = index / count < 0.951 ? 'campground' : 'park';
    const kind = index / count < 0.718 ? 'trail' : otherKind;
    // 15% of places share their cluster's center, which gives ties in distance.
    const spreadDeg = getRandom() < 0.15 ? 0 : 0.4;
    const name = `${createWord()} ${chooseItem(lon < -103 ? [...FEATURES, 'Canyon'] : FEATURES)} ${kind}`;
    const lengthM = Math.round(800 + 25_000 * getRandom() * getRandom());
    const isTrail = kind === 'trail';
    return {
      id: `${name.replaceAll(' ', '-').toLowerCase()}-${seed}`,
      kind,
      name,
      areaName,
      stateCode: 'CO',
      photoUrl: '',
      photoCredit: '',
      searchText: `${name} ${areaName}`.toLowerCase(),
      lon: Number((lon + (getRandom() - 0.5) * spreadDeg).toFixed(6)),
      lat: Number((lat + (getRandom() - 0.5) * spreadDeg).toFixed(6)),
      routeType: isTrail ? 'one_way' : null,
      trailheadName: null,
      lengthM: isTrail ? lengthM : null,
      gainM: isTrail ? Math.round(lengthM * 0.08 * getRandom()) : null,
      estMinutes: isTrail ? Math.round(lengthM / 60) : null,
      difficulty: isTrail
        ? chooseItem(['easy', 'easy', 'moderate', 'hard', 'strenuous'] as const)
        : null,
      dogsAllowed: isTrail ? chooseItem([true, false, null]) : null,
      accessible: (isTrail && getRandom() < 0.03) || null,
      campgroundType:
        kind === 'campground' ? chooseItem(['reservable', 'dispersed'] as const) : null,
      priceUsd: kind === 'campground' ? chooseItem([0, 26, null]) : null,
      siteCount: null,
    };
  });
}
