// The sample's logo and signatures, drawn with `drawPng(width, height, draw)`.
import {createRandom} from './random';

const BOLT = [
  [132, 44],
  [76, 132],
  [114, 132],
  [104, 196],
  [166, 102],
  [126, 102],
];

const drawLogo = context => {
  context.fillStyle = '#10375C';
  context.roundRect(0, 0, 240, 240, 36);
  context.fill();
  context.fillStyle = '#F2A154';
  context.beginPath();
  BOLT.forEach(point => context.lineTo(...point));
  context.fill();
};

/** Two slanted words of loops, each with a tall first letter, over a flourish. */
const drawSignature = ({between}, context) => {
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, 768, 288);
  Object.assign(context, {
    strokeStyle: '#10375C',
    lineWidth: 6,
    lineCap: 'round',
  });
  let x = 30;
  for (const letters of [between(3, 5), between(4, 6)]) {
    context.moveTo(x, 205);
    for (let letter = 0; letter < letters; letter += 1) {
      const height = letter === 0 ? between(210, 250) : between(50, 130);
      const width = between(42, 60);
      const loop = height * 0.35;
      const base = between(195, 215);
      context.bezierCurveTo(
        x + width + loop * 1.4,
        base - height,
        x - loop * 0.4,
        base - height,
        x + width * 0.6,
        base - 12,
      );
      context.quadraticCurveTo(x + width * 0.8, base + 14, x + width, base);
      x += width;
    }
    x += 40;
  }
  context.moveTo(110, 268);
  context.quadraticCurveTo(x / 2, 232, x, 236);
  context.stroke();
};

export const drawPictures = drawPng => {
  const random = createRandom(7);
  return {
    logo: drawPng(240, 240, drawLogo),
    signatures: Array.from({length: 6}, () =>
      drawPng(768, 288, context => drawSignature(random, context)),
    ),
  };
};
