// Signature strokes. A stroke is an SVG path that curves through the midpoints
// between touches, with the box that holds it.
const MIN_STEP = 1.5;
// A smaller mark is not blown up to fill the image.
const MIN_FRAME_WIDTH = 120;
const FRAME_MARGIN = 1.08;

const at = (x, y) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Its first segment is too short to see, so a tap draws a round dot. */
export const startStroke = ({x, y}) => ({
  curve: `M${at(x, y)}l0.1 0`,
  last: {x, y},
  box: {left: x, top: y, right: x, bottom: y},
});

const joinBoxes = (a, b) => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

export const extendStroke = (stroke, {x, y}) => {
  const {curve, last, box} = stroke;
  if (Math.hypot(x - last.x, y - last.y) < MIN_STEP) {
    return stroke;
  }
  const middle = at((last.x + x) / 2, (last.y + y) / 2);
  return {
    curve: `${curve}Q${at(last.x, last.y)} ${middle}`,
    last: {x, y},
    box: joinBoxes(box, {left: x, top: y, right: x, bottom: y}),
  };
};

export const strokePath = ({curve, last}) => `${curve}L${at(last.x, last.y)}`;

/** The smallest frame of the given shape that holds the ink, at its left. */
export const frameInk = (strokes, aspect) => {
  const box = strokes.map(stroke => stroke.box).reduce(joinBoxes);
  const needed = Math.max(
    box.right - box.left,
    (box.bottom - box.top) * aspect,
    MIN_FRAME_WIDTH,
  );
  const width = needed * FRAME_MARGIN;
  const height = width / aspect;
  return {
    x: box.left - (width - needed) / 2,
    y: (box.top + box.bottom - height) / 2,
    width,
    height,
  };
};
