const {MISSING_IN_HERMES} = require('./hermes');

for (const [path, names] of Object.entries(MISSING_IN_HERMES)) {
  const owner = path.split('.').reduce((object, key) => object[key], global);
  names.forEach(name => delete owner[name]);
}
