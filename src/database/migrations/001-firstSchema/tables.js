const MAX_MINOR = 9999999999999;
const KIND = "TEXT NOT NULL CHECK (kind IN ('labour', 'materials'))";
const TYPE = "TEXT NOT NULL CHECK (type IN ('quote', 'invoice'))";
const ONE_ROW = 'id INTEGER PRIMARY KEY CHECK (id = 1)';

const name = column =>
  `${column} TEXT NOT NULL CHECK (length(${column}) BETWEEN 1 AND 200)`;
const money = column =>
  `${column} INTEGER NOT NULL CHECK (${column} BETWEEN 0 AND ${MAX_MINOR})`;
const decimal = (column, min, max) =>
  `${column} TEXT NOT NULL CHECK (CAST(${column} AS REAL) BETWEEN ${min} AND ${max})`;

export default `
CREATE TABLE settings (
  ${ONE_ROW},
  ${name('name')},
  address TEXT, phone TEXT, email TEXT, taxId TEXT, logoName TEXT,
  ${name('taxName')},
  exemptionNote TEXT, terms TEXT,
  paymentInstructions TEXT, iban TEXT, accountHolder TEXT, paymentLink TEXT,
  currencyCode TEXT NOT NULL, locale TEXT NOT NULL, paper TEXT,
  brandColor TEXT, hideFooter INTEGER NOT NULL,
  ${decimal('taxRatePct', 0, 100)},
  labourTaxable INTEGER NOT NULL, materialsTaxable INTEGER NOT NULL,
  ${decimal('markupPct', 0, 1000)},
  markupIncluded INTEGER NOT NULL, showLabourShare INTEGER NOT NULL,
  quoteValidityDays INTEGER NOT NULL CHECK (quoteValidityDays BETWEEN 1 AND 365),
  paymentTermsDays INTEGER NOT NULL CHECK (paymentTermsDays BETWEEN 0 AND 365),
  csvStyle TEXT NOT NULL
) STRICT;

CREATE TABLE entitlement (
  ${ONE_ROW}, isPro INTEGER NOT NULL, productId TEXT, lastVerifiedAt TEXT
) STRICT;
INSERT INTO entitlement (isPro) VALUES (0);

CREATE TABLE backupState (
  ${ONE_ROW}, lastBackupAt TEXT, changedSince TEXT
) STRICT;
INSERT INTO backupState DEFAULT VALUES;

CREATE TABLE clients (
  id TEXT PRIMARY KEY NOT NULL,
  ${name('name')},
  address TEXT, phone TEXT, email TEXT, taxId TEXT, notes TEXT,
  createdAt TEXT NOT NULL, nameKey TEXT NOT NULL, searchKey TEXT NOT NULL
) STRICT;
CREATE INDEX clientsByName ON clients (nameKey, id, searchKey);

CREATE TABLE presets (
  id TEXT PRIMARY KEY NOT NULL,
  ${name('description')},
  kind ${KIND},
  ${money('unitPriceMinor')},
  ${decimal('defaultQty', 0.01, 99999)},
  currencyCode TEXT NOT NULL, searchKey TEXT NOT NULL
) STRICT;

CREATE TABLE series (
  type ${TYPE} PRIMARY KEY,
  prefix TEXT NOT NULL CHECK (length(prefix) <= 20),
  restartsYearly INTEGER NOT NULL
) STRICT;
INSERT INTO series VALUES ('quote', 'QT-', 0), ('invoice', 'INV-', 0);

-- Where the owner told a count to continue. Year 0 never restarts.
CREATE TABLE seriesStarts (
  type ${TYPE}, year INTEGER NOT NULL, seq INTEGER NOT NULL CHECK (seq > 0),
  PRIMARY KEY (type, year)
) STRICT, WITHOUT ROWID;

-- The register of every number ever issued. Its serial is the order of creation.
CREATE TABLE numbers (
  serial INTEGER PRIMARY KEY,
  number TEXT NOT NULL COLLATE NOCASE UNIQUE,
  type ${TYPE}, year INTEGER NOT NULL, seq INTEGER NOT NULL CHECK (seq > 0),
  issuedAt TEXT NOT NULL,
  removedAt TEXT, removal TEXT CHECK (removal IN ('deleted', 'replaced')),
  CHECK ((removedAt IS NULL) = (removal IS NULL))
) STRICT;
CREATE INDEX numbersBySeq ON numbers (type, seq);
CREATE INDEX numbersByYear ON numbers (type, year, seq);

-- The frozen business block, shared by all documents that froze the same one.
CREATE TABLE letterheads (
  id INTEGER PRIMARY KEY, details TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE documents (
  serial INTEGER PRIMARY KEY REFERENCES numbers,
  id TEXT NOT NULL UNIQUE,
  type ${TYPE}, number TEXT NOT NULL, seq INTEGER NOT NULL,
  status TEXT NOT NULL,
  clientId TEXT REFERENCES clients ON DELETE RESTRICT,
  issueDate TEXT NOT NULL,
  dueOrValidDate TEXT NOT NULL CHECK (dueOrValidDate >= issueDate),
  endDateChosen INTEGER NOT NULL, serviceDate TEXT,
  currencyCode TEXT NOT NULL,
  currencyDecimals INTEGER NOT NULL CHECK (currencyDecimals IN (0, 2, 3)),
  ${decimal('taxRatePct', 0, 100)},
  ${decimal('markupPct', 0, 1000)},
  markupIncluded INTEGER NOT NULL, showLabourShare INTEGER NOT NULL,
  discount TEXT, deposit TEXT CHECK (deposit IS NULL OR type = 'quote'),
  ${money('subtotalMinor')}, ${money('markupMinor')}, ${money('discountMinor')},
  ${money('taxableMinor')}, ${money('taxMinor')}, ${money('totalMinor')},
  ${money('depositMinor')},
  receivedMinor INTEGER NOT NULL DEFAULT 0
    CHECK (receivedMinor BETWEEN 0 AND totalMinor),
  paidAt TEXT,
  sourceQuoteId TEXT UNIQUE REFERENCES documents (id) ON DELETE SET NULL,
  sourceQuoteNumber TEXT,
  invoiced INTEGER NOT NULL DEFAULT 0,
  letterheadId INTEGER REFERENCES letterheads, frozenClient TEXT,
  searchKey TEXT NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL,
  jobAddress TEXT, notes TEXT,
  CHECK (totalMinor = subtotalMinor + markupMinor - discountMinor + taxMinor),
  CHECK ((status = 'paid') = (paidAt IS NOT NULL)),
  CHECK (status = 'draft' OR CASE type
    WHEN 'quote' THEN status IN ('sent', 'signed', 'declined')
    ELSE status IN ('unpaid', 'paid') END),
  CHECK (status = 'draft' OR clientId IS NOT NULL),
  CHECK ((status = 'draft') = (frozenClient IS NULL)),
  CHECK ((status = 'draft') = (letterheadId IS NULL))
) STRICT;
CREATE INDEX documentsByDate ON documents
  (issueDate, serial, seq, searchKey, type, status);
CREATE INDEX documentsByStatus ON documents
  (status, issueDate, serial, type, dueOrValidDate);
CREATE INDEX documentsByClient ON documents (clientId, issueDate, serial);
CREATE INDEX documentsByLetterhead ON documents (letterheadId)
  WHERE letterheadId IS NOT NULL;
CREATE INDEX unpaidByDueDate ON documents
  (currencyCode, dueOrValidDate, totalMinor, receivedMinor)
  WHERE status = 'unpaid';

-- The key is deferred so that lines can go in before a document that is born locked.
CREATE TABLE lines (
  documentSerial INTEGER NOT NULL
    REFERENCES documents ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 499),
  id TEXT NOT NULL,
  ${name('description')},
  kind ${KIND},
  ${decimal('qty', 0.01, 99999)},
  ${money('unitPriceMinor')},
  taxable INTEGER NOT NULL,
  PRIMARY KEY (documentSerial, position)
) STRICT, WITHOUT ROWID;

CREATE TABLE signatures (
  documentId TEXT PRIMARY KEY NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
  ${name('signerName')},
  imageName TEXT NOT NULL UNIQUE, signedAt TEXT NOT NULL
) STRICT;

-- A deposit belongs to its quote and, once there is one, to its invoice too.
CREATE TABLE payments (
  id TEXT PRIMARY KEY NOT NULL,
  quoteId TEXT REFERENCES documents (id) ON DELETE SET NULL,
  invoiceId TEXT REFERENCES documents (id) ON DELETE SET NULL,
  ${money('amountMinor')},
  paidOn TEXT NOT NULL, note TEXT,
  isDeposit INTEGER NOT NULL, settles INTEGER NOT NULL, createdAt TEXT NOT NULL,
  CHECK (quoteId IS NOT NULL OR invoiceId IS NOT NULL),
  CHECK (quoteId IS NULL OR isDeposit)
) STRICT;
CREATE INDEX paymentsByQuote ON payments (quoteId) WHERE quoteId IS NOT NULL;
CREATE INDEX paymentsByInvoice ON payments (invoiceId) WHERE invoiceId IS NOT NULL;

-- Running sums, so that the Dashboard never reads the documents.
CREATE TABLE tallies (
  currencyCode TEXT NOT NULL, type TEXT NOT NULL, status TEXT NOT NULL,
  invoiced INTEGER NOT NULL, count INTEGER NOT NULL,
  totalMinor INTEGER NOT NULL, receivedMinor INTEGER NOT NULL,
  PRIMARY KEY (currencyCode, type, status, invoiced)
) STRICT, WITHOUT ROWID;

-- Each description in use, once, with its latest price.
CREATE TABLE usedItems (
  currencyCode TEXT NOT NULL, searchKey TEXT NOT NULL,
  description TEXT NOT NULL, kind TEXT NOT NULL,
  unitPriceMinor INTEGER NOT NULL, uses INTEGER NOT NULL,
  PRIMARY KEY (currencyCode, searchKey)
) STRICT, WITHOUT ROWID;
CREATE INDEX usedItemsByUses ON usedItems (currencyCode, uses);

CREATE TABLE unsavedWork (
  documentId TEXT PRIMARY KEY NOT NULL, work TEXT NOT NULL, keptAt TEXT NOT NULL
) STRICT;

-- Image files that may have no row any more, or not yet. The sweep decides.
CREATE TABLE looseImages (name TEXT PRIMARY KEY NOT NULL) STRICT;
`;
