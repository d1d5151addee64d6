// Each action does one thing to the real business and the same to the model.
// `when` says for which documents the model expects it to be allowed.
import {newId} from '~domain/ids';
import {reassignDocuments} from '~services/clients';
import {declineQuote, deleteDocument, issueDocument} from '~services/documents';
import {duplicateDocument} from '~services/drafts';
import {markPaid, markUnpaid, removePayment} from '~services/payments';
import {saveSettings} from '~services/settings';
import {line, png} from './business';

const is =
  (...statuses) =>
  ({status}) =>
    statuses.includes(status);

const contentFrom = ({pick, between, chance}) => ({
  lines: Array.from({length: between(1, 3)}, () =>
    line({
      description: pick(['Cable', 'Call-out', 'Outlet']),
      kind: pick(['labour', 'materials']),
      qty: String(between(1, 20) / 4),
      unitPriceMinor: between(0, 9999),
      taxable: chance(0.8),
    }),
  ),
  taxRatePct: pick(['0', '8.875', '19']),
  markupPct: pick(['0', '15']),
  markupIncluded: chance(0.3),
  discount: chance(0.3) ? {pct: String(between(1, 50))} : null,
});

const add = ({model, numbers}, {id, number}, document) => {
  numbers.push(number);
  model.documents.set(id, {...document, id, number, frozen: null});
};

const moveTo = (status, service) => async (world, document) => {
  await service(world.business.app, document.id);
  document.status = status(document);
};

export const ACTIONS = {
  create: {
    run: async world => {
      const {random, business, clients, currencyCode} = world;
      const draft = {
        ...contentFrom(random),
        type: random.chance(0.75) ? 'quote' : 'invoice',
        clientId: random.pick(clients),
      };
      add(world, await business.draft(draft), {
        ...draft,
        currencyCode,
        status: 'draft',
      });
    },
  },
  edit: {
    when: is('draft'),
    run: async ({random, business}, document) => {
      const content = contentFrom(random);
      await business.draft({...document, ...content});
      Object.assign(document, content);
    },
  },
  duplicate: {
    when: () => true,
    run: async (world, document) => {
      const copy = await duplicateDocument(world.business.app, document);
      add(world, copy, {...document, status: 'draft', quoteId: null});
    },
  },
  send: {
    when: is('draft'),
    run: moveTo(
      ({type}) => (type === 'quote' ? 'sent' : 'unpaid'),
      issueDocument,
    ),
  },
  decline: {when: is('sent'), run: moveTo(() => 'declined', declineQuote)},
  sign: {
    when: document =>
      document.type === 'quote' && is('draft', 'sent')(document),
    run: async ({business}, document) => {
      await business.sign(document.id);
      document.status = 'signed';
    },
  },
  convert: {
    when: (document, model) =>
      document.status === 'signed' && !model.invoiceOf(document),
    doesNothingWhen: is('signed'),
    run: async (world, quote) => {
      const invoice = await world.business.convert(quote.id);
      add(world, invoice, {
        ...quote,
        type: 'invoice',
        status: 'unpaid',
        quoteId: quote.id,
      });
      world.model
        .paymentsOf(quote)
        .forEach(({owners}) => owners.push(invoice.id));
      world.model.settle(quote, null);
    },
  },
  pay: {
    when: (document, model) =>
      is('signed', 'unpaid')(document) &&
      !model.invoiceOf(document) &&
      model.balanceOf(document) > 0,
    run: async ({business, model, random}, document) => {
      const balance = Math.max(1, model.balanceOf(document));
      const amountMinor = random.chance(0.25)
        ? balance
        : random.between(1, balance);
      const {id} = await business.pay(document.id, amountMinor);
      const isDeposit = document.type === 'quote';
      model.payments.set(id, {
        id,
        amountMinor,
        isDeposit,
        owners: [document.id],
      });
      model.settle(document, id);
    },
  },
  removePayment: {
    when: (document, model) => model.paymentsOf(document).length > 0,
    run: async ({business, model, random}, document) => {
      const id = random.pick(model.paymentsOf(document))?.id ?? newId();
      await removePayment(business.app, {documentId: document.id, id});
      model.payments.delete(id);
      model.settle(document, null);
    },
  },
  markPaid: {
    when: is('unpaid'),
    doesNothingWhen: is('paid'),
    run: async ({business, model}, invoice) => {
      await markPaid(business.app, invoice.id);
      const {payments} = await business.find(invoice.id);
      const {id} = payments.find(payment => !model.payments.has(payment.id));
      model.payments.set(id, {
        id,
        amountMinor: model.balanceOf(invoice),
        owners: [invoice.id],
      });
      model.settle(invoice, id);
    },
  },
  markUnpaid: {
    when: ({status, settledBy}, {payments}) =>
      status === 'paid' &&
      payments.has(settledBy) &&
      !payments.get(settledBy).isDeposit,
    run: async ({business, model}, invoice) => {
      await markUnpaid(business.app, invoice.id);
      model.payments.delete(invoice.settledBy);
      model.settle(invoice, null);
    },
  },
  delete: {
    when: () => true,
    run: async ({business, model}, {id}) => {
      await deleteDocument(business.app, id);
      model.documents.delete(id);
    },
  },
  reassign: {
    run: async ({business, model, random, clients}) => {
      const [fromId, toId] = [random.pick(clients), random.pick(clients)];
      await reassignDocuments(business.app, {fromId, toId});
      for (const document of model
        .all()
        .filter(({clientId}) => clientId === fromId)) {
        document.clientId = toId;
      }
    },
  },
  changeCurrency: {
    run: async world => {
      world.currencyCode = world.random.pick(['USD', 'USD', 'EUR']);
      await saveSettings(world.business.app, {
        currencyCode: world.currencyCode,
      });
    },
  },
  changeProfile: {
    run: ({business, random}) => {
      const name = `Finch ${random.between(1, 99)}`;
      return saveSettings(business.app, {
        name,
        terms: name,
        paymentInstructions: name,
        newLogo: png(name),
      });
    },
  },
  changePrefix: {
    run: ({business, random}) =>
      business.renumber({
        quotePrefix: random.pick(['QT-', 'A-', 'Q{year}/']),
        invoicePrefix: random.pick(['INV-', 'R-', '']),
      }),
  },
  restart: {
    run: async world => {
      world.business = await world.business.relaunch();
    },
  },
};
