import {section, spaced, stack, textBox} from './boxes';
import {markup} from './html';
import {SIGNATURE_SLOT} from './page';

/** A quote's signature, or the line to sign on while it can still be signed. */
export const signatureBox = (document, {t, format, width}) => {
  const {type, status, signature, signatureUri} = document;
  if (type !== 'quote' || status === 'declined') {
    return null;
  }
  const missing =
    signature && markup`<p class="small muted">${t('signature.missing')}</p>`;
  const slot = {
    height: SIGNATURE_SLOT.height,
    html: markup`<div class="signature">${
      signatureUri ? markup`<img alt="" src="${signatureUri}">` : missing
    }</div>`,
  };
  const caption = signature
    ? stack([
        textBox(signature.signerName, 'strong', width),
        textBox(
          t('pdf.accepted', {date: format.moment(signature.signedAt)}),
          'small muted',
          width,
        ),
      ])
    : textBox(t('pdf.signHere'), 'small muted', width);
  // A signature alone on a page could belong to anything.
  return {...section([slot, spaced([caption])]), keepWithPrevious: true};
};
