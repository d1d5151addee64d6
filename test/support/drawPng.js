import {createCanvas} from '@napi-rs/canvas';

/** `drawPng` of the preview, for Node. */
export const drawPng = (width, height, draw) => {
  const canvas = createCanvas(width, height);
  draw(canvas.getContext('2d'));
  return canvas.toBuffer('image/png').toString('base64');
};
