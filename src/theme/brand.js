// Turns any brand colour into shades that stay legible on paper.
import {paper} from './colors';

const LEGIBLE = 4.5;

const channelsOf = hex => hex.match(/\w\w/g).map(pair => parseInt(pair, 16));

const mix = (from, to, amount) => {
  const target = channelsOf(to);
  const pairs = channelsOf(from).map((channel, index) =>
    Math.round(channel + (target[index] - channel) * amount)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${pairs.join('')}`;
};

const luminanceOf = hex => {
  const [red, green, blue] = channelsOf(hex)
    .map(channel => channel / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The contrast ratio of WCAG 2. */
export const contrast = (first, second) => {
  const [a, b] = [first, second].map(hex => luminanceOf(hex) + 0.05);
  return Math.max(a, b) / Math.min(a, b);
};

/** `fill` with `onFill` for the table's head, `tint` with `text` for the total. */
export const brandShades = color => {
  const fill = color ?? paper.ink;
  const tint = color ? mix(fill, paper.sheet, 0.9) : paper.band;
  let text = fill;
  while (contrast(text, tint) < LEGIBLE) {
    text = mix(text, paper.black, 0.1);
  }
  const onFill =
    contrast(fill, paper.sheet) >= LEGIBLE ? paper.sheet : paper.black;
  return {fill, onFill, tint, text};
};
