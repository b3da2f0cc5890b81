const CREATE_TABLES = `
  CREATE TABLE Route (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    activity TEXT NOT NULL,
    source TEXT NOT NULL,
    lengthM REAL NOT NULL,
    ascentM REAL,
    bboxJson TEXT NOT NULL,
    simplifiedPolylineJson TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    countedForQuota INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE RoutePoint (
    routeId TEXT NOT NULL REFERENCES Route ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    ele REAL,
    PRIMARY KEY (routeId, seq)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE ViaPoint (
    routeId TEXT NOT NULL REFERENCES Route ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    placeId TEXT,
    pointIndex INTEGER NOT NULL,
    nextLegKind TEXT,
    PRIMARY KEY (routeId, seq)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Stop (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL REFERENCES Route ON DELETE CASCADE,
    placeId TEXT,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    distAlongM REAL NOT NULL,
    distFromRouteM REAL NOT NULL,
    detour INTEGER NOT NULL,
    detourStartIndex INTEGER,
    detourEndIndex INTEGER,
    note TEXT CHECK (length(note) <= 500)
  ) STRICT;

  CREATE INDEX StopByRoute ON Stop (routeId, distAlongM);

  CREATE TABLE PlaceCache (
    routeId TEXT NOT NULL REFERENCES Route ON DELETE CASCADE,
    placeId TEXT NOT NULL,
    category TEXT NOT NULL,
    name TEXT,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    hours TEXT,
    projectionsJson TEXT NOT NULL,
    fetchedAt TEXT NOT NULL,
    PRIMARY KEY (routeId, placeId)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE SearchCoverage (
    routeId TEXT NOT NULL REFERENCES Route ON DELETE CASCADE,
    category TEXT NOT NULL,
    corridorM INTEGER NOT NULL,
    startM REAL NOT NULL,
    endM REAL NOT NULL,
    PRIMARY KEY (routeId, category, startM)
  ) STRICT, WITHOUT ROWID;

  -- routeId is not a foreign key, because an event outlives its route.
  CREATE TABLE QuotaEvent (
    id TEXT PRIMARY KEY,
    routeId TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE AppState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    homeRegionCode TEXT,
    corridorM INTEGER NOT NULL DEFAULT 1000 CHECK (corridorM BETWEEN 200 AND 5000),
    units TEXT NOT NULL DEFAULT 'km',
    isPro INTEGER NOT NULL DEFAULT 0,
    entitlementCheckedAt TEXT,
    lastOpenedRouteId TEXT REFERENCES Route ON DELETE SET NULL
  ) STRICT;

  INSERT INTO AppState (id) VALUES (1);
`;

const ADD_SCHEDULE_AND_EXPORT_PREFERENCES = `
  ALTER TABLE Route ADD COLUMN startTime TEXT;
  ALTER TABLE Route ADD COLUMN speedKmh REAL CHECK (speedKmh > 0);
  ALTER TABLE Route ADD COLUMN stopDurationMin REAL CHECK (stopDurationMin >= 0);

  ALTER TABLE Stop ADD COLUMN hours TEXT;
  ALTER TABLE Stop ADD COLUMN overnightDepartureMin INTEGER;
  UPDATE Stop SET hours = (
    SELECT hours FROM PlaceCache WHERE routeId = Stop.routeId AND placeId = Stop.placeId
  );

  ALTER TABLE AppState ADD COLUMN exportFormat TEXT NOT NULL DEFAULT 'gpx';
  ALTER TABLE AppState ADD COLUMN gpxReceiver TEXT NOT NULL DEFAULT 'any';
`;

/** The entry at index N takes `user_version` from N to N + 1. Append entries; never edit one. */
export const MIGRATIONS: readonly string[] = [CREATE_TABLES, ADD_SCHEDULE_AND_EXPORT_PREFERENCES];
