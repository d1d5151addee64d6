// Triggers that keep derived rows in step with the rows they come from.
const tally = (row, sign) => `
  INSERT INTO tallies VALUES (
    ${row}.currencyCode, ${row}.type, ${row}.status, ${row}.invoiced,
    ${sign}1, ${sign}${row}.totalMinor, ${sign}${row}.receivedMinor)
  ON CONFLICT DO UPDATE SET
    count = count + excluded.count,
    totalMinor = totalMinor + excluded.totalMinor,
    receivedMinor = receivedMinor + excluded.receivedMinor;`;

const receive = (row, amount) => `
  UPDATE documents SET receivedMinor = receivedMinor + ${amount}
  WHERE id IN (${row}.quoteId, ${row}.invoiceId);`;

const loosen = name => `
  INSERT INTO looseImages SELECT ${name} WHERE ${name} IS NOT NULL
  ON CONFLICT DO NOTHING;`;

const DROP_UNUSED_LETTERHEAD = `
  DELETE FROM letterheads WHERE id = OLD.letterheadId
  AND NOT EXISTS (SELECT 1 FROM documents WHERE letterheadId = OLD.letterheadId);`;

export default `
CREATE TRIGGER documentAdded AFTER INSERT ON documents BEGIN
  ${tally('NEW', '+')}
  UPDATE documents SET invoiced = 1 WHERE id = NEW.sourceQuoteId;
END;

CREATE TRIGGER documentChanged AFTER UPDATE OF
  currencyCode, status, invoiced, totalMinor, receivedMinor ON documents BEGIN
  ${tally('OLD', '-')}
  ${tally('NEW', '+')}
END;

CREATE TRIGGER letterheadChanged AFTER UPDATE OF letterheadId ON documents BEGIN
  ${DROP_UNUSED_LETTERHEAD}
END;

CREATE TRIGGER documentGone AFTER DELETE ON documents BEGIN
  ${tally('OLD', '-')}
  UPDATE documents SET invoiced = 0 WHERE id = OLD.sourceQuoteId;
  ${DROP_UNUSED_LETTERHEAD}
END;

CREATE TRIGGER paymentAdded AFTER INSERT ON payments BEGIN
  ${receive('NEW', 'NEW.amountMinor')}
END;

CREATE TRIGGER paymentChanged AFTER UPDATE OF amountMinor ON payments BEGIN
  ${receive('NEW', 'NEW.amountMinor - OLD.amountMinor')}
END;

CREATE TRIGGER depositCarried AFTER UPDATE OF invoiceId ON payments BEGIN
  UPDATE documents SET receivedMinor = receivedMinor + NEW.amountMinor
  WHERE id = NEW.invoiceId;
END;

CREATE TRIGGER paymentGone AFTER DELETE ON payments BEGIN
  ${receive('OLD', '-OLD.amountMinor')}
END;

CREATE TRIGGER itemUnused AFTER UPDATE OF uses ON usedItems WHEN NEW.uses = 0 BEGIN
  DELETE FROM usedItems
  WHERE currencyCode = NEW.currencyCode AND searchKey = NEW.searchKey;
END;

CREATE TRIGGER signatureGone AFTER DELETE ON signatures BEGIN
  ${loosen('OLD.imageName')}
END;

CREATE TRIGGER letterheadGone AFTER DELETE ON letterheads BEGIN
  ${loosen("OLD.details ->> 'logoName'")}
END;

CREATE TRIGGER logoChanged AFTER UPDATE OF logoName ON settings
WHEN OLD.logoName IS NOT NEW.logoName BEGIN
  ${loosen('OLD.logoName')}
END;
`;
