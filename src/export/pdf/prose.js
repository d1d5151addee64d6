import {headingBox} from './boxes';
import {markup} from './html';
import {wrap} from './measure';
import {SECTION_GAP, TEXT} from './page';

/** Free text under an optional heading, as one box a line so that it can span pages. */
export const proseBoxes = (heading, text, {width}) => {
  if (!text) {
    return [];
  }
  const title = heading && headingBox(heading, width);
  const flow = {
    overhead: SECTION_GAP + (title?.height ?? 0),
    render: lines =>
      markup`<div class="section">${title?.html}<p>${lines}</p></div>`,
  };
  const lines = wrap(text, width, TEXT.body);
  return lines.map((line, index) => ({
    flow,
    height: TEXT.body.line,
    html: line,
    // Neither the first line nor the last is left alone on a page.
    keepWithNext:
      index < lines.length - 1 && [0, lines.length - 2].includes(index),
  }));
};
