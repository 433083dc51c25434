// Amounts are TEXT so that they stay exact. `searchText`, `sortName`, `total` and `itemCount` are derived on
// each save, so that lists never read line items.
export const initial = `
CREATE TABLE company (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT NOT NULL,
  contactText TEXT NOT NULL,
  licenceNo TEXT NOT NULL,
  logoPath TEXT,
  defaultCurrency TEXT NOT NULL,
  defaultMarkupPct TEXT NOT NULL,
  defaultTaxPct TEXT NOT NULL,
  taxLabel TEXT NOT NULL,
  termsText TEXT NOT NULL,
  showMarkup INTEGER NOT NULL
) STRICT;

CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  clientName TEXT NOT NULL,
  clientContact TEXT NOT NULL,
  siteAddress TEXT NOT NULL,
  trade TEXT NOT NULL,
  currency TEXT NOT NULL,
  status TEXT NOT NULL,
  markupPct TEXT NOT NULL,
  taxPct TEXT NOT NULL,
  notes TEXT NOT NULL,
  validUntil TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  total TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX projectsByUpdate ON projects (updatedAt DESC, id, status, searchText);

CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  trade TEXT NOT NULL,
  currency TEXT NOT NULL,
  markupPct TEXT NOT NULL,
  taxPct TEXT NOT NULL,
  cataloguePrices TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  lastUsedAt TEXT,
  itemCount INTEGER NOT NULL,
  total TEXT NOT NULL,
  sortName TEXT NOT NULL,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX templatesByName ON templates (trade, sortName);

CREATE TABLE lineItems (
  id TEXT PRIMARY KEY,
  ownerId TEXT NOT NULL,
  ownerType TEXT NOT NULL CHECK (ownerType IN ('project', 'template')),
  position INTEGER NOT NULL,
  name TEXT NOT NULL,
  description TEXT NOT NULL,
  kind TEXT NOT NULL,
  quantity TEXT NOT NULL,
  unit TEXT NOT NULL,
  unitPrice TEXT NOT NULL,
  source TEXT NOT NULL,
  confidence REAL,
  catalogueItemId TEXT,
  jobId TEXT,
  needsMeasure INTEGER NOT NULL
) STRICT;
CREATE INDEX lineItemsByOwner ON lineItems (ownerId);

-- A line's owner is in either of two tables, which a foreign key cannot say.
CREATE TRIGGER projectLinesDeleted AFTER DELETE ON projects BEGIN
  DELETE FROM lineItems WHERE ownerId = old.id;
END;
CREATE TRIGGER templateLinesDeleted AFTER DELETE ON templates BEGIN
  DELETE FROM lineItems WHERE ownerId = old.id;
END;

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  projectId TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
  filePath TEXT NOT NULL UNIQUE,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  takenAt TEXT NOT NULL,
  analysed INTEGER NOT NULL,
  analysis TEXT
) STRICT;
CREATE INDEX photosByProject ON photos (projectId);

CREATE TABLE signatures (
  projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
  signerName TEXT NOT NULL,
  imagePath TEXT NOT NULL UNIQUE,
  signedAt TEXT NOT NULL,
  signedOn TEXT NOT NULL,
  company TEXT NOT NULL,
  logoPath TEXT GENERATED ALWAYS AS (company ->> 'logoPath') STORED
) STRICT;
CREATE INDEX signaturesByLogo ON signatures (logoPath);

CREATE TABLE pdfs (
  projectId TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
  filePath TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE catalogueItems (
  id TEXT PRIMARY KEY,
  trade TEXT NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  unit TEXT NOT NULL,
  typicalPrice TEXT NOT NULL,
  builtIn INTEGER NOT NULL,
  userPrice TEXT,
  modelLabel TEXT,
  labourHours TEXT,
  searchText TEXT NOT NULL
) STRICT;
CREATE INDEX catalogueByName ON catalogueItems (trade, searchText);

CREATE TABLE hourlyRates (trade TEXT PRIMARY KEY, rate TEXT NOT NULL) STRICT;

CREATE TABLE meta (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

-- Work that cannot join a transaction, noted so that an interruption only puts it off.
CREATE TABLE chores (name TEXT PRIMARY KEY) STRICT;
`;
