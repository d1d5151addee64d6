// A box is a piece of HTML with the height that it needs at most.
import {markup} from './html';
import {textHeight, textWidth} from './measure';
import {PAIR_GAP, SECTION_GAP, SMALL_GAP, TEXT} from './page';

/** Null for no text. `classes` starts with the name of a text style. */
export const textBox = (text, classes, width) =>
  text
    ? {
        height: textHeight(text, width, TEXT[classes.split(' ')[0]]),
        html: markup`<p class="${classes}">${text}</p>`,
      }
    : null;

/** A label at the left, and at the right a value that never wraps. */
export const pairBox = ({label, value, style = 'fact', strong}, width) => {
  const valueWidth = textWidth(value, {...TEXT[style], bold: true});
  return {
    height: textHeight(label, width - valueWidth - PAIR_GAP, TEXT[style]),
    html: markup`<div class="pair ${style}"><p>${label}</p><span class="${
      strong && 'bold'
    }">${value}</span></div>`,
  };
};

/** Boxes one above another. `extra` is the height that `classes` adds. */
export const stack = (boxes, {classes, width, extra = 0} = {}) => {
  const present = boxes.filter(Boolean);
  const style = width && `width:${width}px`;
  return {
    height: present.reduce((sum, box) => sum + box.height, extra),
    html: markup`<div class="${classes}" style="${style}">${present.map(
      box => box.html,
    )}</div>`,
  };
};

export const sideBySide = boxes => {
  const present = boxes.filter(Boolean);
  return {
    height: Math.max(...present.map(box => box.height)),
    html: markup`<div class="beside">${present.map(box => box.html)}</div>`,
  };
};

export const section = boxes =>
  stack(boxes, {classes: 'section', extra: SECTION_GAP});

export const spaced = boxes =>
  stack(boxes, {classes: 'spaced', extra: SMALL_GAP});

export const headingBox = (text, width) =>
  textBox(text.toUpperCase(), 'label muted', width);
