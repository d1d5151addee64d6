// A document's lines and sums as they are shown, to its owner or to the client.
// The client's view never reveals a markup that is included in the prices.
import {divideHalfUp, toFixedText, toScaled} from './decimal';
import {labourShareOf, priceLine, QTY_DECIMALS} from './totals';

const UNIT_PRICE_DECIMALS = 4;
const PRINTABLE_DIGITS = 15;

const hidesMarkup = (document, audience) =>
  audience === 'client' && document.markupIncluded;

/** amount ÷ quantity, with the currency's decimals and up to four if needed. */
const unitPriceOf = (amountMinor, qty, decimals) => {
  const priceWith = extra =>
    divideHalfUp(
      toScaled(String(amountMinor), QTY_DECIMALS + extra),
      toScaled(qty, QTY_DECIMALS),
    );
  const extra = Math.min(
    UNIT_PRICE_DECIMALS - decimals,
    PRINTABLE_DIGITS - String(priceWith(0)).length,
  );
  return toFixedText(priceWith(extra), decimals + extra)
    .replace(new RegExp(`0{0,${extra}}$`), '')
    .replace(/\.$/, '');
};

/** A line's `amountMinor`, and its `unitPrice` as a decimal string. */
export const lineFigures = (line, document, audience) => {
  const {baseMinor, markupMinor} = priceLine(line, document.markupPct);
  const decimals = document.currencyDecimals;
  if (markupMinor > 0 && hidesMarkup(document, audience)) {
    const amountMinor = baseMinor + markupMinor;
    return {
      amountMinor,
      unitPrice: unitPriceOf(amountMinor, line.qty, decimals),
    };
  }
  return {
    amountMinor: baseMinor,
    unitPrice: toFixedText(line.unitPriceMinor, decimals),
  };
};

export const asDeduction = amount => `−${amount}`;

/** The rows above the total, each `{key, label, amount}`. */
export const summaryRows = (document, {audience, taxName, t, format}) => {
  const {subtotalMinor, markupMinor, discountMinor, discount} = document;
  const money = minor => format.money(minor, document);
  const hidden = hidesMarkup(document, audience);
  const markup = {rate: format.percent(document.markupPct)};
  const tax = {name: taxName, rate: format.percent(document.taxRatePct)};
  const showsMarkup =
    audience === 'owner'
      ? document.markupPct !== '0'
      : markupMinor > 0 && !hidden;
  return [
    {
      key: 'subtotal',
      label: t('sums.subtotal'),
      amount: money(hidden ? subtotalMinor + markupMinor : subtotalMinor),
    },
    showsMarkup && {
      key: 'markup',
      label: document.markupIncluded
        ? t('sums.privateMarkup', markup)
        : t('sums.markup', markup),
      amount: money(markupMinor),
    },
    discountMinor > 0 && {
      key: 'discount',
      label: discount.pct
        ? t('sums.discountAt', {rate: format.percent(discount.pct)})
        : t('sums.discount'),
      amount: asDeduction(money(discountMinor)),
    },
    document.taxRatePct !== '0' && {
      key: 'tax',
      label:
        audience === 'owner'
          ? t('sums.tax', tax)
          : t('sums.taxOn', {...tax, base: money(document.taxableMinor)}),
      amount: money(document.taxMinor),
    },
  ].filter(Boolean);
};

/** The deposit that a quote asks for, as a row under the total, or null. */
export const depositRow = (document, {t, format}) =>
  document.depositMinor > 0
    ? {
        key: 'deposit',
        label: document.deposit.pct
          ? t('sums.depositAt', {rate: format.percent(document.deposit.pct)})
          : t('sums.deposit'),
        amount: format.money(document.depositMinor, document),
      }
    : null;

/** The sentence that states labour's part of the total, or null if not wanted. */
export const labourShareLine = (document, {taxName, t, format}) => {
  if (!document.showLabourShare) {
    return null;
  }
  const {totalMinor, taxMinor} = labourShareOf(document);
  const amount = format.money(totalMinor, document);
  return taxMinor > 0
    ? t('sums.labourShareWithTax', {
        amount,
        tax: format.money(taxMinor, document),
        name: taxName,
      })
    : t('sums.labourShare', {amount});
};
