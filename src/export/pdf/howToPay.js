import {friendlyFormatIBAN} from 'ibantools';
import {balanceOf} from '~domain/status';
import {headingBox, section, sideBySide, stack, textBox} from './boxes';
import {PAIR_GAP, QR_SIZE} from './page';
import {paymentCodeFor, qrSvg} from './paymentCode';
import {proseBoxes} from './prose';

// Taller instructions than this flow over pages, with the code after them.
const MAX_HEIGHT_BESIDE_CODE = 300;

const asksForMoney = document =>
  document.type === 'invoice'
    ? balanceOf(document) > 0
    : document.depositMinor > document.receivedMinor;

const instructionsOf = ({letterhead, number}, t) => {
  const {paymentInstructions, iban, accountHolder, name} = letterhead;
  const transfer = iban && [
    t('pdf.accountHolder', {name: accountHolder ?? name}),
    t('pdf.iban', {iban: friendlyFormatIBAN(iban)}),
    t('pdf.reference', {number}),
  ];
  return [paymentInstructions, transfer, letterhead.paymentLink]
    .flat()
    .filter(Boolean)
    .join('\n');
};

export const howToPayBoxes = (document, context) => {
  const {t} = context;
  const heading = t('pdf.howToPay');
  const text = asksForMoney(document) && instructionsOf(document, t);
  const code = paymentCodeFor(document);
  if (!code) {
    return proseBoxes(heading, text, context);
  }
  const width = context.width - QR_SIZE - PAIR_GAP;
  const codeWith = boxes =>
    section([
      sideBySide([
        {height: QR_SIZE, html: qrSvg(code.text)},
        stack(
          [...boxes, textBox(t(`pdf.scan.${code.kind}`), 'fact muted', width)],
          {classes: 'grow'},
        ),
      ]),
    ]);
  const instructions = textBox(text, 'body', width);
  return instructions.height <= MAX_HEIGHT_BESIDE_CODE
    ? [codeWith([headingBox(heading, width), instructions])]
    : [...proseBoxes(heading, text, context), codeWith([])];
};
