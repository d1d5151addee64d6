import {cleanLine, fold} from './text';

const YEAR_TOKEN = '{year}';

/** A space after a word is kept: "Quote 0001" is a fair way to number. */
export const cleanPrefix = typed => {
  const stem = cleanLine(typed).replace(/\{\s*year\s*\}/gi, YEAR_TOKEN);
  return /[\p{L}}]\s+$/u.test(typed) ? `${stem} ` : stem;
};

export const hasYear = prefix => prefix.includes(YEAR_TOKEN);

export const withYear = (prefix, wanted) =>
  wanted ? `${prefix}${YEAR_TOKEN}-` : prefix.replace(/\{year\}[-/. ]?/g, '');

const fillYear = (prefix, year) => prefix.split(YEAR_TOKEN).join(year);

export const formatNumber = ({prefix, year, seq}) =>
  fillYear(prefix, year) + String(seq).padStart(4, '0');

export const samePrefix = (first, second, year = YEAR_TOKEN) =>
  fillYear(first, year).toLowerCase() === fillYear(second, year).toLowerCase();

const withoutPunctuation = text => text.replace(/[\s./_#-]/g, '');

/**
 * The searchable part of a number: all but its sequence, which is compared as
 * a number so that "7" finds QT-0007 and not every number with a 7 in it.
 */
export const numberSearchKey = ({number, seq}) => {
  const lead = fold(number.slice(0, -String(seq).length));
  return `${lead} ${withoutPunctuation(lead)}`;
};

/** Reads "qt-7", "QT 0007" or "#7" as `{lead, seq}`; null without a sequence. */
export const readNumberSearch = query => {
  const text = fold(query);
  const digits = /\d{1,15}$/.exec(text);
  return (
    digits && {
      lead: withoutPunctuation(text.slice(0, digits.index)),
      seq: Number(digits[0]),
    }
  );
};
