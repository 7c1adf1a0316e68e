export const createOfflineTables = `
  -- name is page, hazards, forecast, heroPicture or squarePicture; content is JSON.
  CREATE TABLE place_documents (
    place_id TEXT NOT NULL,
    name TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (place_id, name)
  ) STRICT;

  -- Places that were opened or bookmarked, whose documents outlive any region.
  CREATE TABLE viewed_places (place_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TABLE offline_regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    place_id TEXT,
    bounds TEXT NOT NULL,
    max_zoom INTEGER NOT NULL,
    includes_terrain INTEGER NOT NULL,
    status TEXT NOT NULL,
    failure_message TEXT NOT NULL,
    estimated_bytes INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    completed_at_ms INTEGER
  ) STRICT;

  -- size_bytes is NULL until the item has been stored.
  CREATE TABLE region_places (
    region_id TEXT NOT NULL REFERENCES offline_regions ON DELETE CASCADE,
    place_id TEXT NOT NULL,
    size_bytes INTEGER,
    PRIMARY KEY (region_id, place_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX region_places_by_place ON region_places (place_id);

  CREATE TABLE terrain_tiles (path TEXT PRIMARY KEY, content BLOB) STRICT;

  CREATE TABLE region_terrain_tiles (
    region_id TEXT NOT NULL REFERENCES offline_regions ON DELETE CASCADE,
    path TEXT NOT NULL,
    PRIMARY KEY (region_id, path)
  ) STRICT, WITHOUT ROWID;
`;
