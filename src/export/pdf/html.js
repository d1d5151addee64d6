class Markup {
  constructor(text) {
    this.text = text;
  }
}

const ENTITIES = {'&': 'amp', '<': 'lt', '>': 'gt', '"': 'quot', "'": '#39'};

const render = value => {
  if (value instanceof Markup) {
    return value.text;
  }
  if (Array.isArray(value)) {
    return value.map(render).join('');
  }
  return value === false || value === null || value === undefined
    ? ''
    : String(value).replace(/[&<>"']/g, sign => `&${ENTITIES[sign]};`);
};

/** A template tag that escapes every value that it did not produce itself. */
export const markup = (strings, ...values) =>
  new Markup(
    strings.reduce((text, next, at) => text + render(values[at - 1]) + next),
  );
