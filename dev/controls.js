// What the desk's panel sets and the stand-ins obey. It is kept in localStorage,
// which the desk shares with the phone's frame.
const DEFAULTS = {
  language: '',
  country: '',
  behaviour: 'succeed',
  owned: false,
  shareOutcome: 'shared',
  doubleText: false,
  denyPhotos: false,
  failNextWrite: false,
};

export const controls = new Proxy(DEFAULTS, {
  get: (_, name) =>
    JSON.parse(localStorage.getItem(`preview.${name}`)) ?? DEFAULTS[name],
  set: (_, name, value) => {
    localStorage.setItem(`preview.${name}`, JSON.stringify(value));
    return true;
  },
});
