PRAGMA user_version = 1;
CREATE TABLE tiles (
      tile_key TEXT PRIMARY KEY,
      edition TEXT,
      checked_edition TEXT NOT NULL,
      byte_length INTEGER NOT NULL,
      used_at INTEGER NOT NULL
    ) WITHOUT ROWID;
CREATE TABLE tile_pins (
      owner_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      tile_key TEXT NOT NULL,
      PRIMARY KEY (owner_id, position)
    ) WITHOUT ROWID;
CREATE INDEX tile_pins_by_key ON tile_pins (tile_key);
CREATE TABLE offline_areas (
      id TEXT PRIMARY KEY NOT NULL,
      input TEXT NOT NULL,
      is_paused INTEGER NOT NULL DEFAULT 0,
      pinned_catalog TEXT
    );
CREATE TABLE tile_state (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
INSERT INTO tiles VALUES ('satellite/12/1000/1550', 'first', 'first', 70, 1784037600000);
INSERT INTO tile_pins VALUES ('a531a7d2-d43f-4151-8491-b1dd29d9178f', 0, 'satellite/12/1000/1550');
INSERT INTO offline_areas VALUES ('a531a7d2-d43f-4151-8491-b1dd29d9178f', '{"name":"South Strip","bounds":[-92.08,40,-92.05,40.02],"maxZoom":12}', 0, '{"satellite":{"minZoom":12,"maxZoom":12,"bounds":[-93,39,-91,41],"attribution":"","edition":"first","editionLabel":"","averageTileBytes":1000},"sectional":null}');
INSERT INTO tile_state VALUES ('serverCatalog', '{"satellite":{"minZoom":12,"maxZoom":12,"bounds":[-93,39,-91,41],"attribution":"","edition":"first","editionLabel":"","averageTileBytes":1000},"sectional":null}');
