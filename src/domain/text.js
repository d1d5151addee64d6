// Cleans what users type or paste, and folds it for searching.
const LETTERS_WITHOUT_ACCENT = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  ʼ: "'",
};
const PLAIN = /^[ -~]*$/;
// Control characters, halves of a cut emoji, and Unicode's noncharacters.
const UNPRINTABLE = /(?!\n)[\p{Cc}\p{Cs}\ufdd0-\ufdef\ufeff]/gu;

export const cleanBlock = text =>
  text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(UNPRINTABLE, '')
    .trim();

export const cleanLine = text =>
  PLAIN.test(text) ? text.trim() : cleanBlock(text).replace(/\n+/g, ' ');

export const linesOf = text =>
  (text ?? '')
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);

export const onOneLine = address => linesOf(address).join(', ');

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

/** Lower case, without accents, with single spaces. */
export const fold = text => {
  const lower = text.toLowerCase();
  const bare = PLAIN.test(lower)
    ? lower
    : lower
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[^ -~]/g, letter => LETTERS_WITHOUT_ACCENT[letter] ?? letter);
  return bare.replace(/\s{2,}|\n/g, ' ').trim();
};

export const searchWords = query => fold(query).split(' ').filter(Boolean);

export const initialsOf = name =>
  name
    .split(/\s+/)
    .map(word => /[\p{L}\p{N}]/u.exec(word)?.[0])
    .filter(Boolean)
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** At most 60 characters, which is under every file system's 255 bytes. */
export const safeFileName = (text, extension) => {
  const safe = cleanLine(text)
    .replace(/[/\\:|]/g, '-')
    .replace(/[*?"<>%#\p{Cf}]/gu, '')
    .replace(/\s+/g, ' ');
  const stem = [...safe].slice(0, 60).join('');
  return `${stem.replace(/^[.\s-]+|[.\s]+$/g, '')}.${extension}`;
};
