/** The index is derived data in its own database file, so that a build can bundle a full copy. */
export const PLACE_INDEX_FILE_NAME = 'place-index.db';

export const PLACE_INDEX_MIGRATIONS = [
  `
  CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

  -- A row id starts with its grid cell, so neighbors are stored together and a cell is a range.
  CREATE TABLE cells (cell INTEGER PRIMARY KEY, x REAL, y REAL, z REAL) STRICT;

  -- What search filters and sorts by; (x, y, z) is the position as a unit vector.
  CREATE TABLE entries (
    row_id INTEGER PRIMARY KEY,
    x REAL, y REAL, z REAL,
    length_m REAL, gain_m REAL, price_usd REAL,
    id TEXT NOT NULL UNIQUE,
    facets TEXT NOT NULL,
    words TEXT NOT NULL
  ) STRICT;
  CREATE INDEX entries_by_length ON entries (length_m, gain_m) WHERE length_m IS NOT NULL;
  CREATE INDEX entries_by_gain ON entries (gain_m, length_m) WHERE gain_m IS NOT NULL;

  -- What a card shows, as a JSON array in the order of CARD_FIELDS.
  CREATE TABLE cards (
    row_id INTEGER PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
    card TEXT NOT NULL
  ) STRICT;

  CREATE VIRTUAL TABLE entry_terms USING fts5(
    words, facets,
    content = 'entries', content_rowid = 'row_id', tokenize = "ascii tokenchars '_'",
    prefix = '1 2', detail = column, columnsize = 0
  );
  CREATE TRIGGER index_entry AFTER INSERT ON entries BEGIN
    INSERT INTO entry_terms (rowid, words, facets) VALUES (new.row_id, new.words, new.facets);
  END;
  CREATE TRIGGER unindex_entry AFTER DELETE ON entries BEGIN
    INSERT INTO entry_terms (entry_terms, rowid, words, facets)
    VALUES ('delete', old.row_id, old.words, old.facets);
  END;
  `,
];

// Photos are left out: they cannot load when the index is in use.
export const CARD_FIELDS = [
  'kind',
  'name',
  'areaName',
  'stateCode',
  'lon',
  'lat',
  'routeType',
  'trailheadName',
  'lengthM',
  'gainM',
  'estMinutes',
  'difficulty',
  'dogsAllowed',
  'accessible',
  'campgroundType',
  'priceUsd',
  'siteCount',
] as const;

export const FACET_FIELDS = [
  'kind',
  'difficulty',
  'dogsAllowed',
  'accessible',
  'campgroundType',
] as const;

/** Returns the term that stands for `value` of a facet, such as `1_easy`. */
export function buildFacetTerm(
  field: (typeof FACET_FIELDS)[number],
  value: string | boolean,
): string {
  return `${FACET_FIELDS.indexOf(field)}_${value}`;
}
