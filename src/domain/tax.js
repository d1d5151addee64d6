// Standard rates as of January 2027, for countries that have a single one.
const STANDARD_RATES = {
  AR: '21',
  AT: '20',
  AU: '10',
  BE: '21',
  CH: '8.1',
  CL: '19',
  CO: '19',
  DE: '19',
  ES: '21',
  FR: '20',
  GB: '20',
  IE: '23',
  IT: '22',
  LU: '17',
  MX: '16',
  NA: '15',
  NL: '21',
  NZ: '15',
  PE: '18',
  PT: '23',
  ZA: '15',
};

const NAMES_BY_LANGUAGE = {
  en: 'VAT',
  af: 'BTW',
  es: 'IVA',
  fr: 'TVA',
  de: 'USt.',
  pt: 'IVA',
};

const NAMES_BY_COUNTRY = {
  AU: {any: 'GST'},
  BE: {any: 'BTW', fr: 'TVA', de: 'MwSt.'},
  BR: {pt: 'Impostos', any: 'Tax'},
  CA: {any: 'GST', fr: 'TPS'},
  CH: {de: 'MWST'},
  ES: {any: 'IVA'},
  IN: {any: 'GST'},
  IT: {any: 'IVA'},
  LI: {de: 'MWST'},
  NL: {any: 'BTW'},
  NZ: {any: 'GST'},
  PE: {any: 'IGV'},
  SG: {any: 'GST'},
  US: {any: 'Sales tax'},
};

export const standardTaxRate = country => STANDARD_RATES[country] ?? null;

export const usualTaxName = (country, language) =>
  NAMES_BY_COUNTRY[country]?.[language] ??
  NAMES_BY_COUNTRY[country]?.any ??
  NAMES_BY_LANGUAGE[language];
