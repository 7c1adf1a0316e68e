const PUBLIC_DOMAIN = 'Public domain';

/** A feed that the server credits to another source is listed without a license. */
export const FEED_LICENSES_BY_SOURCE_NAME: Record<string, string> = {
  NIFC: PUBLIC_DOMAIN,
  'National Weather Service': PUBLIC_DOMAIN,
  NOAA: PUBLIC_DOMAIN,
};

/** The operator supplies the topo map's files, so each is listed only if the map's credit names it. */
export const TOPO_MAP_SOURCES = [
  {
    name: 'OpenStreetMap',
    supplies: 'Roads, water and names, by its contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'OpenMapTiles',
    supplies: 'Base map layers',
    license: 'CC BY 4.0',
    url: 'https://openmaptiles.org/',
  },
  {
    name: 'USGS',
    supplies: 'Elevation, contours and hillshade',
    license: PUBLIC_DOMAIN,
    url: 'https://www.usgs.gov/3d-elevation-program',
  },
];

/** The sources of the low-detail map that ships with the app. */
export const OVERVIEW_MAP_SOURCES = [
  {
    name: 'US Census Bureau',
    supplies: 'Overview map',
    license: PUBLIC_DOMAIN,
    url: 'https://www.census.gov/',
  },
  {
    name: 'Natural Earth',
    supplies: 'Overview map',
    license: PUBLIC_DOMAIN,
    url: 'https://www.naturalearthdata.com/',
  },
  {
    name: 'GeoNames',
    supplies: 'Towns on the overview map',
    license: 'CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
];
