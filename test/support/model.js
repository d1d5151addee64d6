// What the app should hold after each action, worked out the plain way. It shares
// no code with src/, and keeps amounts small enough for ordinary integers.
const halfUp = (amount, times, over) =>
  Math.floor((2 * amount * times + over) / (2 * over));
const sum = (items, valueOf) =>
  items.reduce((all, item) => all + valueOf(item), 0);

export const totalOf = ({lines, taxRatePct, markupPct, discount}) => {
  const amountOf = ({kind, qty, unitPriceMinor}) => {
    const base = halfUp(unitPriceMinor, qty * 4, 4);
    return (
      base + (kind === 'materials' ? halfUp(base, Number(markupPct), 100) : 0)
    );
  };
  const gross = sum(lines, amountOf);
  const taxable = sum(
    lines.filter(line => line.taxable),
    amountOf,
  );
  const off = halfUp(gross, Number(discount?.pct ?? 0), 100);
  const taxed = gross && taxable - halfUp(off, taxable, gross);
  return gross - off + halfUp(taxed, taxRatePct * 8, 800);
};

export const createModel = () => {
  const documents = new Map();
  const payments = new Map();
  const all = () => [...documents.values()];
  const paymentsOf = ({id}) =>
    [...payments.values()].filter(({owners}) => owners.includes(id));
  const received = document =>
    sum(paymentsOf(document), payment => payment.amountMinor);
  const invoiceOf = quote => all().find(({quoteId}) => quoteId === quote.id);

  const group = (members, currencyCode) => {
    const own = members.filter(
      document => document.currencyCode === currencyCode,
    );
    return {
      count: own.length,
      totalMinor: sum(own, totalOf),
      receivedMinor: sum(own, received),
      inOtherCurrencies: members.length - own.length,
    };
  };

  return {
    documents,
    payments,
    all,
    paymentsOf,
    invoiceOf,
    balanceOf: document => totalOf(document) - received(document),

    settle: (document, paymentId) => {
      const invoice =
        document.type === 'invoice' ? document : invoiceOf(document);
      if (invoice) {
        const isPaid =
          paymentsOf(invoice).length > 0 &&
          received(invoice) === totalOf(invoice);
        invoice.settledBy =
          invoice.status === 'paid' ? invoice.settledBy : paymentId;
        invoice.status = isPaid ? 'paid' : 'unpaid';
      }
    },

    dashboard: currencyCode => ({
      paid: group(
        all().filter(({status}) => status === 'paid'),
        currencyCode,
      ),
      pending: group(
        all().filter(
          one =>
            ['sent', 'signed', 'unpaid'].includes(one.status) &&
            !invoiceOf(one),
        ),
        currencyCode,
      ),
      quoteCount: all().filter(({type}) => type === 'quote').length,
    }),
  };
};
