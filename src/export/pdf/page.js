// The page's geometry. Printers take points, and the HTML is laid out in CSS pixels.
const MARGIN = 42;
const PIXELS_PER_POINT = 96 / 72;
// Unused height, so that a printer's rounding never spills onto a blank page.
const SLACK = 14;

export const PAGE_POINTS = {
  a4: {width: 595, height: 842, margin: MARGIN},
  letter: {width: 612, height: 792, margin: MARGIN},
};

export const FOOTER_HEIGHT = 44;
export const SECTION_GAP = 24;
export const SMALL_GAP = 8;
export const PAIR_GAP = 16;
export const RULE_GAP = 20;
export const BAND_PADDING = 12;
export const CELL_PADDING = {x: 10, y: 9};
export const LOGO_SLOT = {width: 180, height: 72};
export const SIGNATURE_SLOT = {width: 260, height: 96};
export const QR_SIZE = 132;

/** Text styles by class name. Heights are estimated from these same numbers. */
export const TEXT = {
  body: {size: 13, line: 18},
  strong: {size: 13, line: 18, bold: true},
  small: {size: 12, line: 17},
  label: {size: 11, line: 18, spacing: 1},
  fact: {size: 13, line: 23},
  name: {size: 15, line: 21, bold: true},
  total: {size: 18, line: 24, bold: true},
  business: {size: 19, line: 25, bold: true},
  title: {size: 24, line: 32, bold: true, spacing: 2},
};

export const pageBox = paper => {
  const {width, height} = PAGE_POINTS[paper];
  const inner = points => Math.floor((points - 2 * MARGIN) * PIXELS_PER_POINT);
  return {width: inner(width), height: inner(height) - SLACK};
};
