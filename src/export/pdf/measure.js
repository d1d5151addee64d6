// Estimates how text wraps, since no script may run in the printed page. The
// widths are at or above DejaVu Sans's, which is wider than any phone's font.
const WIDTHS_IN_EM = [
  ["ijl'", 0.28],
  [' .,:;IJ|/\\\u00a0\u202f·’', 0.34],
  ['ftr-()[]!', 0.42],
  ['"*?_csz', 0.55],
  ['aekovxyFLPTYàáâãäèéêëòóôõö', 0.62],
  ['0123456789bdghnpquES$€£¥ñùúûüß', 0.64],
  ['ABCKRVXZ', 0.7],
  ['DGHNOQU&', 0.79],
  ['wM+<=>#~^−', 0.87],
  ['mW%@', 1],
];
const KNOWN = new Map(
  WIDTHS_IN_EM.flatMap(([letters, em]) => [...letters].map(one => [one, em])),
);
const OTHER_LETTER = 1.1;
const EMOJI = 1.4;
const BOLD = 1.18;

export const textWidth = (text, {size, bold, spacing = 0}) => {
  let width = 0;
  for (const letter of text) {
    const em = KNOWN.get(letter) ?? (letter.length > 1 ? EMOJI : OTHER_LETTER);
    width += em * size * (bold ? BOLD : 1) + spacing;
  }
  return width;
};

/** The text cut into lines no wider than `width`. Joined, they are the text. */
export const wrap = (text, width, style) => {
  const lines = [''];
  let used = 0;
  const breakLine = () => {
    lines.push('');
    used = 0;
  };
  const place = piece => {
    if (used > 0 && used + textWidth(piece.trimEnd(), style) > width) {
      breakLine();
    }
    lines[lines.length - 1] += piece;
    used += textWidth(piece, style);
  };
  for (const word of text.match(/\n|[^ \n]+ *| +/g) ?? []) {
    if (textWidth(word.trimEnd(), style) <= width) {
      place(word);
    } else {
      // A word that fits no line starts a new one and is cut anywhere.
      if (used > 0) {
        breakLine();
      }
      [...word].forEach(place);
    }
    if (word === '\n') {
      breakLine();
    }
  }
  return lines;
};

export const textHeight = (text, width, style) =>
  wrap(text, width, style).length * style.line;

export const widest = (texts, style) =>
  Math.ceil(Math.max(0, ...texts.map(text => textWidth(text, style))));
