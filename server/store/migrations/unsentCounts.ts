export const UNSENT_COUNTS = `
  -- What each device last said was unsent there. users.unsent is the sum.
  CREATE TABLE unsentCounts (
    userId TEXT NOT NULL,
    -- Empty for an app that does not name its device.
    deviceId TEXT NOT NULL,
    unsent INTEGER NOT NULL,
    reportedAt INTEGER NOT NULL,
    PRIMARY KEY (userId, deviceId)
  ) STRICT;
`;
