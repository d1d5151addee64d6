import {yearOf} from '~domain/dates';
import {ensure} from '~domain/errors';
import {formatNumber, hasYear, samePrefix} from '~domain/numbering';
import {accept, numberingSchema} from '~domain/schemas';
import {TYPES} from '~domain/status';

/** A series with its next free number, past any that another prefix has used. */
export const upcomingNumber = async ({series, numbers}, type, year) => {
  const found = await series.inYear(type, year);
  for (let nextSeq = found.nextSeq; ; nextSeq += 1) {
    const number = formatNumber({prefix: found.prefix, year, seq: nextSeq});
    if (!(await numbers.isTaken(number))) {
      return {...found, nextSeq, number};
    }
  }
};

export const takeNumber = async (repositories, {type, issueDate}, now) => {
  const year = yearOf(issueDate);
  const {number, nextSeq: seq} = await upcomingNumber(repositories, type, year);
  const entry = {number, type, year, seq, issuedAt: now};
  return {number, seq, serial: await repositories.numbers.issue(entry)};
};

export const readNumbering = async (repositories, year) => ({
  quote: await upcomingNumber(repositories, 'quote', year),
  invoice: await upcomingNumber(repositories, 'invoice', year),
});

const saveSeries = async ({series, numbers}, type, wanted, year) => {
  const {prefix, nextSeq: seq} = wanted;
  const restartsYearly = wanted.restartsYearly && hasYear(prefix);
  await series.save([{type, prefix, restartsYearly}]);
  await series.saveStarts([{type, year: restartsYearly ? year : 0, seq}]);

  const field = `${type}.nextSeq`;
  const {highestSeq} = await series.inYear(type, year);
  ensure(seq > highestSeq, 'nextNumberTooLow', {field, highest: highestSeq});
  const number = formatNumber({prefix, year, seq});
  ensure(!(await numbers.isTaken(number)), 'numberTaken', {field, number});
};

export const saveNumbering = ({database}, input) =>
  database.write(async (repositories, now) => {
    const numbering = accept(numberingSchema, input);
    const year = yearOf(now);
    ensure(
      !samePrefix(numbering.quote.prefix, numbering.invoice.prefix, year),
      'prefixesMatch',
      {field: 'invoice.prefix'},
    );
    for (const type of TYPES) {
      await saveSeries(repositories, type, numbering[type], year);
    }
  });
