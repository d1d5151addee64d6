/** A PNG, as base64, of what `draw` puts on a canvas of this size. */
export const drawPng = (width, height, draw) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  draw(canvas.getContext('2d'));
  return canvas.toDataURL('image/png').split(',')[1];
};

/** The signature's view holds one SVG on a plain background. */
export const capture = async view => {
  const image = new Image();
  const svg = new XMLSerializer().serializeToString(view.querySelector('svg'));
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const width = view.offsetWidth * devicePixelRatio;
  const height = view.offsetHeight * devicePixelRatio;
  return drawPng(width, height, context => {
    context.fillStyle = getComputedStyle(view).backgroundColor;
    context.fillRect(0, 0, width, height);
    context.drawImage(image, 0, 0, width, height);
  });
};
