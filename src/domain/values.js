// Schemas for single values. Each message is the key of its text in `errors`.
import {electronicFormatIBAN, isValidIBAN} from 'ibantools';
import * as v from 'valibot';
import {isDay, isMoment} from './dates';
import * as limits from './limits';
import {fitsField} from './numberFields';
import {cleanPrefix, withYear} from './numbering';
import {cleanBlock, cleanLine, linesOf} from './text';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

const text = (clean, max) =>
  v.pipe(v.string(), v.transform(clean), v.maxCodePoints(max, 'tooLong'));

/** Blank text is stored as null, and passes `isValid` unasked. */
const optional = (schema, isValid = () => true, message = undefined) =>
  v.pipe(
    v.nullish(schema, ''),
    v.check(value => value === '' || isValid(value), message),
    v.transform(value => value || null),
  );

const matching = pattern => v.pipe(v.string(), v.regex(pattern));

export const orNull = schema => v.nullish(schema, null);
export const number = field => v.custom(value => fitsField(value, field));
export const flag = v.boolean();
export const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const minor = v.pipe(count, v.maxValue(limits.MAX_MINOR));
export const id = matching(new RegExp(`^${UUID}$`));
export const imageName = matching(
  new RegExp(`^${UUID}\\.(png|jpeg|gif|webp)$`),
);
export const day = v.pipe(v.string('required'), v.check(isDay));
export const moment = v.pipe(v.string(), v.check(isMoment));
export const currencyCode = matching(/^[A-Z]{3}$/);
export const locale = matching(/^[a-z]{2,3}-[A-Z]{2}$/);

const line = text(cleanLine, limits.MAX_NAME);
export const name = v.pipe(line, v.nonEmpty('required'));
export const optionalLine = optional(line);
export const notes = optional(text(cleanBlock, limits.MAX_NOTES));

export const address = optional(
  text(typed => linesOf(cleanBlock(typed)).join('\n'), limits.MAX_ADDRESS),
  value => linesOf(value).length <= limits.MAX_ADDRESS_LINES,
  'tooManyAddressLines',
);

export const email = optional(
  line,
  value => /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(value),
  'email',
);

export const iban = optional(
  text(
    typed =>
      electronicFormatIBAN(typed.replace(/^\s*IBAN:?|[\s.\p{Cf}]/giu, '')),
    limits.MAX_NAME,
  ),
  isValidIBAN,
  'iban',
);

const withScheme = link =>
  link === '' || /^[a-z]+:/i.test(link)
    ? link.replace(/^https?:/i, scheme => scheme.toLowerCase())
    : `https://${link}`;

export const link = optional(
  text(typed => withScheme(cleanLine(typed)), limits.MAX_LINK),
  value => /^https?:\/\/[^\s/?#.@]+(\.[^\s/?#.@]+)+([/?#]\S*)?$/.test(value),
  'link',
);

const fullHex = typed => {
  const digits = typed.trim().replace(/^#/, '').toUpperCase();
  const full = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return full && `#${full}`;
};

export const colour = optional(
  text(fullHex, limits.MAX_NAME),
  value => /^#[0-9A-F]{6}$/.test(value),
  'colour',
);

export const prefix = v.pipe(
  text(cleanPrefix, limits.MAX_PREFIX),
  v.check(value => !/[{}]/.test(withYear(value, false)), 'yearToken'),
);
