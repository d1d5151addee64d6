import {copyContent} from '~domain/drafts';
import {accept, conversionSchema} from '~domain/schemas';
import {ensureCan} from '~domain/status';
import {addDocument, freeze, requireDocument} from './documentSteps';
import {settle} from './payments';

/** Fills in what the client's record lacks, and overwrites nothing. */
const completeClient = async ({clients}, id, {clientAddress, clientTaxId}) => {
  const stored = await clients.find(id);
  const client = {
    ...stored,
    address: stored.address ?? clientAddress,
    taxId: stored.taxId ?? clientTaxId,
  };
  await clients.save(client);
  return client;
};

/** Returns the quote's invoice, and makes it if there is none yet. */
export const convertQuote = ({database}, {id, ...input}) =>
  database.write(async (repositories, now) => {
    const quote = await requireDocument(repositories, id);
    if (quote.invoice) {
      return quote.invoice;
    }
    ensureCan(quote, 'convert');
    const particulars = accept(conversionSchema, input);
    const content = {
      ...copyContent(quote, {...particulars, type: 'invoice', deposit: null}),
      client: await completeClient(repositories, quote.clientId, particulars),
    };
    const invoice = await addDocument(
      repositories,
      {
        ...content,
        ...(await freeze(repositories, content)),
        status: 'unpaid',
        sourceQuoteId: quote.id,
        sourceQuoteNumber: quote.number,
      },
      now,
    );
    if (quote.payments.length > 0) {
      await repositories.payments.carryDeposits(quote.id, invoice.id);
      await settle(repositories, invoice.id, null, now);
    }
    return invoice;
  });
