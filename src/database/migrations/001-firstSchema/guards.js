// Triggers that refuse what the rules forbid, whatever the services do.
const refuse = (name, event, condition) => `
CREATE TRIGGER ${name} BEFORE ${event} WHEN ${condition}
BEGIN SELECT RAISE(ABORT, 'constraint failed: ${name}'); END;`;

const isLocked = row =>
  `(SELECT status FROM documents WHERE serial = ${row}.documentSerial) <> 'draft'`;

export default [
  refuse('numbersAreKept', 'DELETE ON numbers', 'true'),
  refuse(
    'numbersNeverChange',
    'UPDATE OF serial, number, type, year, seq ON numbers',
    'true',
  ),
  refuse(
    'documentsKeepTheirIdentity',
    'UPDATE OF serial, id, type, number, seq ON documents',
    'true',
  ),
  refuse(
    'onlyDraftsChange',
    `UPDATE OF issueDate, dueOrValidDate, serviceDate, jobAddress, notes,
      currencyCode, currencyDecimals, taxRatePct, markupPct, markupIncluded,
      showLabourShare, discount, deposit, subtotalMinor, markupMinor,
      discountMinor, taxableMinor, taxMinor, totalMinor, depositMinor
      ON documents`,
    "OLD.status <> 'draft'",
  ),
  refuse(
    'closedDocumentsStayFrozen',
    'UPDATE OF frozenClient, letterheadId ON documents',
    "OLD.status IN ('signed', 'declined', 'paid')",
  ),
  refuse(
    'statusMovesInOrder',
    'UPDATE OF status ON documents',
    `OLD.status <> NEW.status AND OLD.status || '>' || NEW.status NOT IN (
      'draft>sent', 'draft>signed', 'sent>signed', 'sent>declined',
      'draft>unpaid', 'unpaid>paid', 'paid>unpaid')`,
  ),
  refuse(
    'issuedDocumentsHaveLines',
    'UPDATE OF status ON documents',
    `NEW.status <> 'draft'
      AND NOT EXISTS (SELECT 1 FROM lines WHERE documentSerial = NEW.serial)`,
  ),
  refuse(
    'onlySignedQuotesConvert',
    'INSERT ON documents',
    `NEW.sourceQuoteId IS NOT NULL AND (NEW.type <> 'invoice'
      OR (SELECT status FROM documents WHERE id = NEW.sourceQuoteId) IS NOT 'signed')`,
  ),
  refuse('lockedLinesAreNotAdded', 'INSERT ON lines', isLocked('NEW')),
  refuse('lockedLinesAreNotChanged', 'UPDATE ON lines', isLocked('OLD')),
  refuse('lockedLinesAreNotRemoved', 'DELETE ON lines', isLocked('OLD')),
].join('');
