// Images travel as base64. Pickers mislabel them, so the bytes tell the type.
const SIGNATURES = {
  png: /^iVBORw0KGg/,
  jpeg: /^\/9j\//,
  gif: /^R0lGOD/,
  webp: /^UklGR.{6}XRUJQ/,
};

/** Enough for 300 dpi in the PDF's slot. */
export const LOGO_PIXELS = {maxWidth: 600, maxHeight: 240};

export const imageType = base64 =>
  Object.keys(SIGNATURES).find(type => SIGNATURES[type].test(base64)) ?? null;

export const imageUri = base64 =>
  imageType(base64) && `data:image/${imageType(base64)};base64,${base64}`;
