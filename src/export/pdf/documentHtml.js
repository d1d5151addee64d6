import {joinFacts} from '~domain/text';
import {howToPayBoxes} from './howToPay';
import {markup} from './html';
import {itemBoxes} from './itemTable';
import {openingBoxes} from './opening';
import {FOOTER_HEIGHT, pageBox} from './page';
import {paginate} from './paginate';
import {proseBoxes} from './prose';
import {signatureBox} from './signature';
import {stylesFor} from './styles';
import {sumBoxes} from './sums';

const boxesOf = (document, context) => {
  const {t} = context;
  const {exemptionNote, terms} = document.letterhead;
  const exemption = document.taxRatePct === '0' && exemptionNote;
  return [
    ...openingBoxes(document, context),
    ...itemBoxes(document, context),
    ...sumBoxes(document, context),
    ...proseBoxes(null, exemption, context),
    ...proseBoxes(t('fields.notes'), document.notes, context),
    ...howToPayBoxes(document, context),
    ...proseBoxes(t('fields.terms'), terms, context),
    signatureBox(document, context),
  ].filter(Boolean);
};

/**
 * The printable page for a document as `viewDocument` returns it. `options` has
 * t, language, format, paper, cssMargins, brandColor and showsCredit.
 */
export const documentHtml = (document, options) => {
  const {t, language, showsCredit} = options;
  const {width, height} = pageBox(options.paper);
  const contents = paginate(
    boxesOf(document, {...options, width}),
    height - FOOTER_HEIGHT,
  );
  const pages = contents.map((content, index) => {
    const credit = showsCredit && t('pdf.credit');
    const place = joinFacts(
      document.number,
      t('pdf.page', {page: index + 1, pages: contents.length}),
    );
    return markup`<div class="page">${content}<footer class="muted"><span>${credit}</span><span>${place}</span></footer></div>`;
  });
  return markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${document.number}</title>
<style>${stylesFor(options)}</style></head>
<body class="body">${pages}</body></html>`.text;
};
