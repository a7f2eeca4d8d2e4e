export const SCHEMA_VERSION_1 = `
CREATE TABLE activities (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    foldedName TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL CHECK (length(color) = 7 AND color GLOB '#*' AND color NOT GLOB '#*[^0-9A-Fa-f]*'),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    isIncludedInTarget INTEGER NOT NULL CHECK (isIncludedInTarget IN (0, 1)),
    createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    activityId TEXT NOT NULL REFERENCES activities (id),
    -- The years 1000 to 9999, whose local dates have the form YYYY-MM-DD in every time zone.
    startAt INTEGER NOT NULL CHECK (startAt BETWEEN -30610137600000 AND 253402128000000),
    endAt INTEGER CHECK (endAt BETWEEN startAt AND 253402128000000),
    status TEXT NOT NULL CHECK (status = iif(endAt IS NULL, 'open', 'closed')),
    source TEXT NOT NULL CHECK (source IN ('live', 'manual')),
    note TEXT CHECK (length(note) <= 2000),
    foldedNote TEXT,
    isNotePrivate INTEGER NOT NULL CHECK (isNotePrivate IN (0, 1)),
    inLat REAL CHECK (inLat BETWEEN -90 AND 90),
    inLng REAL CHECK (inLng BETWEEN -180 AND 180),
    inAccuracyM REAL CHECK (inAccuracyM > 0),
    outLat REAL CHECK (outLat BETWEEN -90 AND 90),
    outLng REAL CHECK (outLng BETWEEN -180 AND 180),
    outAccuracyM REAL CHECK (outAccuracyM > 0),
    locationStatus TEXT NOT NULL
        CHECK (locationStatus IN ('off', 'captured', 'denied', 'unavailable')),
    outLocationStatus TEXT NOT NULL
        CHECK (outLocationStatus IN ('off', 'captured', 'denied', 'unavailable')),
    tzOffsetMin INTEGER NOT NULL,
    isTimeEdited INTEGER NOT NULL CHECK (isTimeEdited IN (0, 1)),
    endReason TEXT CHECK (endReason IN ('clockOut', 'break')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK ((endReason IS NULL) = (endAt IS NULL)),
    CHECK ((locationStatus = 'captured') = (inLat IS NOT NULL AND inLng IS NOT NULL)),
    CHECK ((outLocationStatus = 'captured') = (outLat IS NOT NULL AND outLng IS NOT NULL))
) STRICT;

CREATE UNIQUE INDEX entriesOpen ON entries (status) WHERE status = 'open';
CREATE INDEX entriesByStart ON entries (startAt, id, endAt, activityId, endReason);
CREATE INDEX entriesByActivity ON entries (activityId, startAt, id);
CREATE INDEX entriesByDuration ON entries (endAt - startAt);

CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL CHECK (length(label) <= 40),
    kind TEXT NOT NULL CHECK (kind IN ('clockIn', 'clockOut')),
    hour INTEGER NOT NULL CHECK (hour BETWEEN 0 AND 23),
    minute INTEGER NOT NULL CHECK (minute BETWEEN 0 AND 59),
    weekdays TEXT NOT NULL CHECK (json_array_length(weekdays) BETWEEN 1 AND 7),
    delivery TEXT NOT NULL CHECK (delivery IN ('alarm', 'notification')),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    scheduledIds TEXT NOT NULL CHECK (json_type(scheduledIds) = 'array')
) STRICT;

CREATE TABLE payRates (
    activityId TEXT NOT NULL REFERENCES activities (id) ON DELETE CASCADE,
    effectiveDate TEXT NOT NULL CHECK (effectiveDate IS date(effectiveDate)),
    hourlyRateMinorUnits INTEGER NOT NULL CHECK (hourlyRateMinorUnits >= 0),
    overtimeThresholdMinutes INTEGER CHECK (overtimeThresholdMinutes BETWEEN 1 AND 10080),
    overtimeMultiplierPercent INTEGER CHECK (overtimeMultiplierPercent BETWEEN 100 AND 1000),
    CHECK ((overtimeThresholdMinutes IS NULL) = (overtimeMultiplierPercent IS NULL)),
    PRIMARY KEY (activityId, effectiveDate)
) STRICT;

CREATE TABLE dailyTargets (
    effectiveDate TEXT PRIMARY KEY CHECK (effectiveDate IS date(effectiveDate)),
    targetMinutes INTEGER NOT NULL CHECK (targetMinutes BETWEEN 0 AND 1440)
) STRICT;

CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    locationEnabled INTEGER NOT NULL CHECK (locationEnabled IN (0, 1)),
    weekStart TEXT NOT NULL CHECK (weekStart IN ('mon', 'sun')),
    biweeklyAnchor TEXT NOT NULL CHECK (biweeklyAnchor IS date(biweeklyAnchor)),
    roundingMin INTEGER NOT NULL CHECK (roundingMin IN (0, 5, 6, 15)),
    use24h INTEGER CHECK (use24h IN (0, 1)),
    lastActivityId TEXT REFERENCES activities (id) ON DELETE SET NULL,
    startingBalanceMinutes INTEGER NOT NULL,
    currencyCode TEXT NOT NULL CHECK (currencyCode GLOB '[A-Z][A-Z][A-Z]'),
    exportName TEXT NOT NULL CHECK (length(exportName) <= 80),
    isLocationExported INTEGER NOT NULL CHECK (isLocationExported IN (0, 1)),
    isAmountExported INTEGER NOT NULL CHECK (isAmountExported IN (0, 1)),
    themeMode TEXT NOT NULL CHECK (themeMode IN ('system', 'light', 'dark')),
    isSystemPaletteEnabled INTEGER NOT NULL CHECK (isSystemPaletteEnabled IN (0, 1)),
    language TEXT CHECK (length(language) = 2),
    isStatusNotificationEnabled INTEGER NOT NULL CHECK (isStatusNotificationEnabled IN (0, 1)),
    shiftReminderMinutes INTEGER CHECK (shiftReminderMinutes BETWEEN 1 AND 1440),
    breakReminderMinutes INTEGER CHECK (breakReminderMinutes BETWEEN 1 AND 480)
) STRICT;

CREATE TABLE deviceState (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;

CREATE TABLE replacedData (
    chunkIndex INTEGER PRIMARY KEY,
    text TEXT NOT NULL
) STRICT;

CREATE TABLE dataRevision (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    revision INTEGER NOT NULL
) STRICT;

INSERT INTO dataRevision (id, revision) VALUES (1, 0);
`
