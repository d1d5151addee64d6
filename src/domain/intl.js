// Building an Intl formatter is slow on Hermes, so each is built once.
const built = new Map();

const once = kind => (locale, options) => {
  const key = kind + locale + JSON.stringify(options);
  if (!built.has(key)) {
    built.set(key, new Intl[kind](locale, options));
  }
  return built.get(key);
};

export const numberFormatter = once('NumberFormat');
export const dateFormatter = once('DateTimeFormat');
