/** Dials the first number in the text: no "(0)" after a country code, no extension. */
export const callLink = phone => {
  const [number = ''] = /\+?\d[\d\s()./‐-―-]*/.exec(phone) ?? [];
  const dialled = number.startsWith('+') ? number.replace('(0)', '') : number;
  return `tel:${dialled.replace(/[^\d+]/g, '')}`;
};

export const mailLink = email =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
