export const FREE_QUOTES = 20;
export const MAX_LINES = 500;
export const MAX_MINOR = 9_999_999_999_999;
export const MAX_NAME = 200;
export const MAX_NOTES = 5000;
export const MAX_ADDRESS = 500;
export const MAX_ADDRESS_LINES = 8;
export const MAX_LINK = 300;
export const MAX_PREFIX = 20;
export const MAX_NEXT_NUMBER = 999_999_999;

export const mayAddQuote = ({isPro, quoteCount}) =>
  isPro || quoteCount < FREE_QUOTES;
