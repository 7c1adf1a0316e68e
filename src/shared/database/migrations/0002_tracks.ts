export const createTrackTables = `
  CREATE TABLE recording_fixes (
    timestamp_ms INTEGER PRIMARY KEY,
    interval_index INTEGER NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    altitude_m REAL,
    accuracy_m REAL NOT NULL,
    speed_mps REAL
  ) STRICT;

  CREATE TABLE activities (
    id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
    name TEXT NOT NULL,
    notes TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('recorded', 'gpx', 'tcx', 'fit')),
    trail_id TEXT,
    is_partial INTEGER NOT NULL,
    created_at_ms INTEGER NOT NULL,
    started_at_ms INTEGER,
    sort_time_ms INTEGER GENERATED ALWAYS AS (coalesce(started_at_ms, created_at_ms)) STORED,
    point_count INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    gain_m REAL,
    duration_s REAL,
    moving_time_s REAL,
    thumbnail TEXT NOT NULL
  ) STRICT;
  CREATE INDEX activities_by_time ON activities (sort_time_ms, id);
  CREATE INDEX activities_by_start ON activities (point_count, started_at_ms);

  CREATE TABLE activity_tracks (
    activity_id TEXT PRIMARY KEY REFERENCES activities (id) ON DELETE CASCADE,
    segments TEXT NOT NULL
  ) STRICT;

  CREATE TABLE activity_totals (
    activity_count INTEGER NOT NULL,
    distance_m REAL NOT NULL,
    gain_m REAL NOT NULL,
    duration_s REAL NOT NULL
  ) STRICT;
  INSERT INTO activity_totals VALUES (0, 0, 0, 0);
  -- An activity with no duration is a planned route: it is counted, but adds no distance or gain.
  CREATE TRIGGER add_activity_to_totals AFTER INSERT ON activities BEGIN
    UPDATE activity_totals SET activity_count = activity_count + 1;
    UPDATE activity_totals SET
      distance_m = distance_m + NEW.distance_m,
      gain_m = gain_m + coalesce(NEW.gain_m, 0),
      duration_s = duration_s + NEW.duration_s
    WHERE NEW.duration_s IS NOT NULL;
  END;
  CREATE TRIGGER subtract_activity_from_totals AFTER DELETE ON activities BEGIN
    UPDATE activity_totals SET activity_count = activity_count - 1;
    UPDATE activity_totals SET
      distance_m = max(distance_m - OLD.distance_m, 0),
      gain_m = max(gain_m - coalesce(OLD.gain_m, 0), 0),
      duration_s = max(duration_s - OLD.duration_s, 0)
    WHERE OLD.duration_s IS NOT NULL;
  END;

  CREATE TABLE gps_devices (
    id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    max_point_count INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE queued_courses (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    device_id TEXT NOT NULL,
    route_name TEXT NOT NULL,
    has_failed INTEGER NOT NULL DEFAULT 0,
    file_name TEXT NOT NULL,
    content TEXT NOT NULL
  ) STRICT;
`;
