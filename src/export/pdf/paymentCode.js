import {encode} from 'uqr';
import {toFixedText} from '~domain/decimal';
import {balanceOf} from '~domain/status';
import {markup} from './html';

// The limits of EPC069-12, the European Payments Council's transfer code.
const EPC_MAX_MINOR = 99_999_999_999;
const EPC_MAX_NAME = 70;

const epcPayload = ({letterhead, number}, balanceMinor) => {
  const payee = letterhead.accountHolder ?? letterhead.name;
  const fields = {
    serviceTag: 'BCD',
    version: '002',
    utf8: '1',
    transfer: 'SCT',
    bic: '',
    name: [...payee].slice(0, EPC_MAX_NAME).join(''),
    iban: letterhead.iban,
    amount: `EUR${toFixedText(balanceMinor, 2)}`,
    purpose: '',
    structuredReference: '',
    reference: number,
  };
  return Object.values(fields).join('\n');
};

/** What an invoice's QR code holds, as `{kind, text}`, or null for no code. */
export const paymentCodeFor = document => {
  const {iban, paymentLink} = document.letterhead;
  const balance = balanceOf(document);
  if (document.type !== 'invoice' || balance === 0) {
    return null;
  }
  if (iban && document.currencyCode === 'EUR' && balance <= EPC_MAX_MINOR) {
    return {kind: 'transfer', text: epcPayload(document, balance)};
  }
  return paymentLink ? {kind: 'link', text: paymentLink} : null;
};

/** One path, so that the PDF stays small and no seams show between modules. */
export const qrSvg = text => {
  const {data, size} = encode(text, {ecc: 'M', border: 0});
  const runs = data.flatMap((modules, y) =>
    [...modules.map(Number).join('').matchAll(/1+/g)].map(
      ({0: run, index: x}) => `M${x} ${y}h${run.length}v1H${x}z`,
    ),
  );
  return markup`<svg class="qr" viewBox="0 0 ${size} ${size}"><path d="${runs}"/></svg>`;
};
