// pdf.js is an ES module, which these CommonJS tests have to load late.
export const readPdf = async bytes =>
  (await import('./readPdf.mjs')).readPdf(bytes);

export const sharePdf = async phone => {
  const {name, bytes} = await phone.shared(() =>
    phone.tap(phone.t('actions.share')),
  );
  return {name, ...(await readPdf(bytes))};
};

/** How much of an image's width has dark ink in it, from 0 to 1. */
export const inkedWidth = ({data, width}) => {
  const columns = new Set();
  for (let at = 0; at < data.length; at += 4) {
    if (data[at] < 100) {
      columns.add((at / 4) % width);
    }
  }
  return columns.size / width;
};
