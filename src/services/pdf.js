import {createFormat} from '~domain/format';
import {paperFor} from '~domain/region';
import {ensureComplete, issuedStatus} from '~domain/status';
import {safeFileName} from '~domain/text';
import {documentHtml} from '~export/pdf/documentHtml';
import {PAGE_POINTS} from '~export/pdf/page';
import {viewDocument} from './documents';
import {readSession} from './launch';
import {makeOutboxFile, share} from './outbox';

/** Language, number format and branding follow today's settings. */
export const htmlFor = async ({database, device, translator}, document) => {
  const {settings, isPro} = await readSession(database);
  const {t, language} = translator;
  const paper = paperFor(settings);
  const html = documentHtml(document, {
    t,
    language,
    format: createFormat({locale: settings.locale, language}),
    paper,
    cssMargins: device.printer.needsCssMargins,
    brandColor: isPro ? settings.brandColor : null,
    showsCredit: !(isPro && settings.hideFooter),
  });
  return {html, paper};
};

const print = async (app, document, name) => {
  const {html, paper} = await htmlFor(app, document);
  return makeOutboxFile(app, {name, errorCode: 'pdfFailed'}, path =>
    app.device.printer.print({html, path, ...PAGE_POINTS[paper]}),
  );
};

/** The PDF viewer needs a fresh path in plain ASCII. */
export const previewPdf = async (app, id) =>
  print(app, await viewDocument(app, id), 'preview.pdf');

/** Prints the status that the document will have once it is sent. */
export const sharePdf = async (app, id) => {
  const document = await viewDocument(app, id);
  ensureComplete(document);
  const {type, number, letterhead} = document;
  const path = await print(
    app,
    {...document, status: issuedStatus(document)},
    safeFileName(`${number} ${letterhead.name}`, 'pdf'),
  );
  return share(app, {
    path,
    mimeType: 'application/pdf',
    subject: app.translator.t(`share.subject.${type}`, {
      number,
      business: letterhead.name,
    }),
  });
};
