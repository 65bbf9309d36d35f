export const createTables: string[] = [
  `CREATE TABLE area (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    position INTEGER NOT NULL,
    sort TEXT NOT NULL CHECK (sort IN ('round', 'bed')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  // Long texts come last, so that reading a list never decrypts their overflow pages.
  `CREATE TABLE patient (
    id TEXT PRIMARY KEY,
    areaId TEXT NOT NULL REFERENCES area (id),
    name TEXT NOT NULL,
    nameNormalized TEXT NOT NULL,
    mrn TEXT,
    mrnKey TEXT,
    bed TEXT,
    bedSortKey TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    dob TEXT,
    ageYears INTEGER,
    sex TEXT NOT NULL CHECK (sex IN ('M', 'F', 'other', 'unknown')),
    admittedOn TEXT,
    diagnosis TEXT,
    roundPosition INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'discharged')),
    dischargedAt TEXT,
    seenOn TEXT,
    unstable INTEGER NOT NULL,
    unstableReason TEXT,
    followFlag INTEGER NOT NULL,
    followReason TEXT,
    updatedAt TEXT NOT NULL,
    editTimes TEXT NOT NULL,
    carriedOver TEXT NOT NULL,
    allergies TEXT NOT NULL,
    resusStatus TEXT NOT NULL,
    pmh TEXT NOT NULL,
    psh TEXT NOT NULL,
    problems TEXT NOT NULL,
    medications TEXT NOT NULL,
    investigations TEXT NOT NULL,
    procedures TEXT NOT NULL,
    consultations TEXT NOT NULL,
    hospitalCourse TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX patientByArea ON patient (areaId, status, roundPosition)`,
  `CREATE INDEX patientByMrn ON patient (mrnKey) WHERE mrnKey IS NOT NULL`,
  `CREATE INDEX patientByName ON patient (nameNormalized, status)`,
  `CREATE INDEX patientSearch ON patient (status, dischargedAt, searchKey)`,

  `CREATE TABLE note (
    id TEXT PRIMARY KEY,
    patientId TEXT NOT NULL REFERENCES patient (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('round', 'event', 'followup', 'custom')),
    title TEXT,
    copiedFromId TEXT,
    noteDate TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    body TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX noteByPatient ON note (patientId, createdAt)`,

  `CREATE TABLE followUp (
    id TEXT PRIMARY KEY,
    patientId TEXT NOT NULL REFERENCES patient (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    dueAt TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'done')),
    notificationId TEXT,
    doneAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX followUpByPatient ON followUp (patientId, status)`,
  `CREATE INDEX followUpByDue ON followUp (status, dueAt)`,

  `CREATE TABLE handover (
    id TEXT PRIMARY KEY,
    areaId TEXT NOT NULL REFERENCES area (id),
    patientId TEXT NOT NULL UNIQUE REFERENCES patient (id) ON DELETE CASCADE,
    illnessSeverity TEXT NOT NULL CHECK (illnessSeverity IN ('stable', 'watcher', 'unstable')),
    summary TEXT NOT NULL,
    actionList TEXT NOT NULL,
    situationAwareness TEXT NOT NULL,
    synthesis TEXT NOT NULL,
    editedFrom TEXT NOT NULL,
    editTimes TEXT NOT NULL,
    editedAt TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX handoverByArea ON handover (areaId)`,
  `CREATE TRIGGER handoverFollowsPatient AFTER UPDATE OF areaId ON patient BEGIN
    UPDATE handover SET areaId = new.areaId WHERE patientId = new.id;
  END`,

  `CREATE TABLE template (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('daily', 'brief', 'discharge', 'custom')),
    body TEXT NOT NULL,
    edited INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY NOT NULL CHECK (id = 1),
    lockEnabled INTEGER NOT NULL,
    biometricEnabled INTEGER NOT NULL,
    pinHash TEXT,
    pinSalt TEXT,
    autoLockSeconds INTEGER NOT NULL,
    seenResetTime TEXT NOT NULL,
    lastSeenResetDate TEXT,
    noticeAcceptedAt TEXT NOT NULL,
    lastTemplateId TEXT,
    lastBackupAt TEXT
  ) STRICT`,

  `CREATE TABLE earlierVersion (
    id TEXT PRIMARY KEY,
    patientId TEXT NOT NULL REFERENCES patient (id) ON DELETE CASCADE,
    ownerId TEXT NOT NULL,
    field TEXT NOT NULL,
    editedAt TEXT,
    keptAt TEXT NOT NULL,
    text TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX earlierVersionByPatient ON earlierVersion (patientId, ownerId)`,

  `CREATE TABLE deletedId (id TEXT PRIMARY KEY, deletedAt TEXT NOT NULL) STRICT`,
  `CREATE TABLE idAlias (foreignId TEXT PRIMARY KEY, localId TEXT NOT NULL) STRICT`,
];
