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

/** Both series as the settings page edits them, with their next numbers. */
export const readNumbering = async (repositories, year) => {
  const numbering = {};
  for (const type of TYPES) {
    const series = await upcomingNumber(repositories, type, year);
    numbering[`${type}Prefix`] = series.prefix;
    numbering[`${type}RestartsYearly`] = series.restartsYearly;
    numbering[`${type}NextSeq`] = series.nextSeq;
    numbering[`${type}Number`] = series.number;
  }
  return numbering;
};

const saveSeries = async ({series, numbers}, type, numbering, year) => {
  const prefix = numbering[`${type}Prefix`];
  const restartsYearly = numbering[`${type}RestartsYearly`] && hasYear(prefix);
  const field = `${type}NextSeq`;
  const seq = numbering[field];
  await series.save([{type, prefix, restartsYearly}]);
  await series.saveStarts([{type, year: restartsYearly ? year : 0, seq}]);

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
      !samePrefix(numbering.quotePrefix, numbering.invoicePrefix, year),
      'prefixesMatch',
      {field: 'invoicePrefix'},
    );
    for (const type of TYPES) {
      await saveSeries(repositories, type, numbering, year);
    }
  });
