// Exact arithmetic on non-negative decimal strings, such as '8.875'.

/** toScaled('1.5', 2) is 150n. The text has at most `decimals` decimals. */
export const toScaled = (text, decimals) => {
  const point = text.indexOf('.');
  const whole = point < 0 ? text : text.slice(0, point);
  const fraction = point < 0 ? '' : text.slice(point + 1);
  return BigInt(whole + fraction.padEnd(decimals, '0'));
};

/** toFixedText(150, 2) is '1.50'. */
export const toFixedText = (scaled, decimals) => {
  const digits = String(scaled).padStart(decimals + 1, '0');
  return decimals === 0
    ? digits
    : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
};

/** toShortText(150, 2) is '1.5', the form in which decimals are stored. */
export const toShortText = (scaled, decimals) => {
  const text = toFixedText(scaled, decimals);
  return decimals === 0 ? text : text.replace(/\.?0*$/, '');
};

export const divideHalfUp = (dividend, divisor) =>
  (dividend + divisor / 2n) / divisor;

/** amount × part ÷ whole, rounded half-up. A share of nothing is nothing. */
export const shareOf = (amount, part, whole) =>
  whole === 0n ? 0n : divideHalfUp(amount * part, whole);
