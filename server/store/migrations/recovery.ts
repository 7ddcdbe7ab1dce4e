export const DELIVERY_WAITS = `
  -- After a failure, a delivery is not tried again before dueAt.
  ALTER TABLE deliveries ADD COLUMN failures INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE deliveries ADD COLUMN dueAt INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE deliveries ADD COLUMN redelivery INTEGER NOT NULL DEFAULT 0;
  DROP INDEX deliveriesByQueue;
  CREATE INDEX deliveriesByQueue ON deliveries (queueId, dueAt, sequence);
  CREATE INDEX failedDeliveries ON deliveries (failures) WHERE failures > 0;

  -- Why a whole queue waits: one row, however many documents it has.
  CREATE TABLE queueProblems (queue TEXT PRIMARY KEY, problem TEXT NOT NULL) STRICT;
  UPDATE deliveries SET problem = NULL;
  `;
