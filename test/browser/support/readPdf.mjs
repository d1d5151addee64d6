import {createCanvas} from '@napi-rs/canvas';
import {getDocument, OPS, Util} from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each image on a page, with its size in pixels and its box in points. */
const imagesOn = async page => {
  const {fnArray, argsArray} = await page.getOperatorList();
  const matrices = [[1, 0, 0, 1, 0, 0]];
  const images = [];
  fnArray.forEach((operation, at) => {
    if (operation === OPS.save) {
      matrices.push(matrices.at(-1));
    } else if (operation === OPS.restore) {
      matrices.pop();
    } else if (operation === OPS.transform) {
      matrices.push(Util.transform(matrices.pop(), argsArray[at]));
    } else if (operation === OPS.paintImageXObject) {
      const [width, , , height, x, bottom] = matrices.at(-1);
      const y = page.view[3] - bottom - height;
      images.push({pixelsWide: argsArray[at][1], x, y, width, height});
    }
  });
  return images;
};

const SCALE = 2;

/** The drawn pixels of a box on a page, or of the whole page. */
const pixelsOf = async (page, box) => {
  const viewport = page.getViewport({scale: SCALE});
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({canvas, viewport}).promise;
  const {x = 0, y = 0, width = page.view[2], height = page.view[3]} = box ?? {};
  return canvas
    .getContext('2d')
    .getImageData(
      ...[x, y, width, height].map(points => Math.floor(points * SCALE)),
    );
};

/** A PDF as a reader that is not ours sees it. */
export const readPdf = async bytes => {
  const pdf = await getDocument({data: new Uint8Array(bytes)}).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const {items} = await page.getTextContent();
    pages.push({
      text: items
        .map(item => item.str)
        .join(' ')
        .replace(/\s+/g, ' '),
      size: page.view.slice(2).map(Math.round),
      images: () => imagesOn(page),
      pixels: box => pixelsOf(page, box),
    });
  }
  return {pages, text: pages.map(page => page.text).join(' ')};
};
