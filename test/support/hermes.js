// What Node has and Hermes lacks. The linter forbids it in src/, and Jest runs without it.
exports.MISSING_IN_HERMES = {
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  'Intl.NumberFormat.prototype': ['formatToParts', 'formatRange'],
  'Array.prototype': ['toSorted'],
  Object: ['groupBy'],
  Map: ['groupBy'],
};
