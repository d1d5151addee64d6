// The top of the first page: who it is from, what it is, and whom it is for.
import {joinFacts, onOneLine} from '~domain/text';
import {
  headingBox,
  pairBox,
  section,
  sideBySide,
  spaced,
  stack,
  textBox,
} from './boxes';
import {markup} from './html';
import {widest} from './measure';
import {LOGO_SLOT, PAIR_GAP, RULE_GAP, SMALL_GAP, TEXT} from './page';

const FACTS_WIDTH = 270;
const MAX_TITLE_WIDTH = 240;

const taxIdLine = ({taxId}, t) => taxId && t('pdf.taxId', {id: taxId});

const titleBox = (document, {t}) => {
  const title = t(`type.${document.type}`).toUpperCase();
  const width = Math.max(
    widest([title], TEXT.title),
    Math.min(MAX_TITLE_WIDTH, widest([document.number], TEXT.name)),
  );
  const stamp = document.status === 'paid' && {
    height: TEXT.name.line + 2 * SMALL_GAP,
    html: markup`<div class="stamp name">${t(
      'status.paid',
    ).toUpperCase()}</div>`,
  };
  const lines = [
    textBox(title, 'title brand', width),
    textBox(document.number, 'name', width),
    stamp,
  ];
  return {...stack(lines, {classes: 'end', width}), width};
};

const letterheadBox = (document, context) => {
  const {letterhead, logoUri} = document;
  const title = titleBox(document, context);
  const logo = logoUri && {
    height: LOGO_SLOT.height,
    html: markup`<img class="logo" alt="" src="${logoUri}">`,
  };
  const width =
    context.width - title.width - 2 * PAIR_GAP - (logo ? LOGO_SLOT.width : 0);
  const details = [
    onOneLine(letterhead.address),
    joinFacts(letterhead.phone, letterhead.email),
    taxIdLine(letterhead, context.t),
  ];
  const business = stack(
    [
      textBox(letterhead.name, 'business brand', width),
      ...details.map(text => textBox(text, 'small muted', width)),
    ],
    {classes: 'grow'},
  );
  return stack([sideBySide([logo, business, title])], {
    classes: 'letterhead',
    extra: RULE_GAP + 2,
  });
};

const clientBox = ({type, billTo, jobAddress}, {t}, width) =>
  stack(
    [
      billTo &&
        stack([
          headingBox(t(`pdf.addressee.${type}`), width),
          textBox(billTo.name, 'name', width),
          textBox(billTo.address, 'body', width),
          textBox(joinFacts(billTo.phone, billTo.email), 'small muted', width),
          textBox(taxIdLine(billTo, t), 'small muted', width),
        ]),
      jobAddress &&
        spaced([
          headingBox(t('fields.jobAddress'), width),
          textBox(onOneLine(jobAddress), 'body', width),
        ]),
    ],
    {classes: 'grow'},
  );

const factsBox = (document, {t, format}) => {
  const {type, serviceDate, sourceQuoteNumber, paidAt} = document;
  const dated = (label, day) => day && {label, value: format.day(day)};
  const facts = [
    dated(t('pdf.issued'), document.issueDate),
    dated(t('fields.serviceDate'), serviceDate),
    dated(t(`fields.endDate.${type}`), document.dueOrValidDate),
    dated(t('fields.paidOn'), paidAt),
    {
      label: t('fields.status'),
      value: t(`status.${document.status}`),
      strong: true,
    },
  ];
  return stack(
    [
      ...facts.map(fact => fact && pairBox(fact, FACTS_WIDTH)),
      textBox(
        sourceQuoteNumber &&
          t('document.fromQuote', {number: sourceQuoteNumber}),
        'fact muted',
        FACTS_WIDTH,
      ),
    ],
    {width: FACTS_WIDTH},
  );
};

export const openingBoxes = (document, context) => [
  letterheadBox(document, context),
  section([
    sideBySide([
      clientBox(document, context, context.width - FACTS_WIDTH - PAIR_GAP),
      factsBox(document, context),
    ]),
  ]),
];
