// What happens to a document once it is saved.
import {accept, signerSchema} from '~domain/schemas';
import {issuedStatus} from '~domain/status';
import {changeDocument, freeze, requireDocument} from './documentSteps';
import {readImage, sweepImages, withNewImage} from './images';

/**
 * A document as it is shown or printed, with its images. `billTo` and
 * `letterhead` are the frozen blocks, or today's for a draft.
 */
export const viewDocument = async (app, id) => {
  const document = await app.database.read(async repositories => {
    const found = await requireDocument(repositories, id);
    return {
      ...found,
      billTo: found.frozenClient ?? found.client,
      letterhead: found.letterhead ?? (await repositories.settings.get()),
    };
  });
  const [logoUri, signatureUri] = await Promise.all([
    readImage(app, document.letterhead.logoName),
    readImage(app, document.signature?.imageName),
  ]);
  return {...document, logoUri, signatureUri};
};

/** Marks a draft quote sent, or a draft invoice unpaid. */
export const issueDocument = (app, id) =>
  changeDocument(app, id, 'issue', async (repositories, document) => ({
    ...(await freeze(repositories, document)),
    status: issuedStatus(document),
  }));

export const declineQuote = (app, id) =>
  changeDocument(app, id, 'decline', () => ({status: 'declined'}));

export const updateDetails = async (app, id) => {
  await changeDocument(app, id, 'updateDetails', freeze);
  await sweepImages(app);
};

/** A sent quote keeps the blocks that the client was sent. */
export const signQuote = (app, {id, image, ...signer}) =>
  withNewImage(app, image, imageName =>
    changeDocument(app, id, 'sign', async (repositories, quote, now) => {
      const frozen =
        quote.status === 'draft' ? await freeze(repositories, quote) : {};
      const {signerName} = accept(signerSchema, signer);
      await repositories.signatures.add([
        {documentId: id, signerName, imageName, signedAt: now},
      ]);
      return {...frozen, status: 'signed'};
    }),
  );

export const deleteDocument = async (app, id) => {
  await app.database.write(async (repositories, now) => {
    const document = await requireDocument(repositories, id);
    await repositories.payments.removeOwnedBy(id);
    await repositories.lines.forget(document);
    await repositories.unsavedWork.discard(id);
    await repositories.documents.remove(id);
    await repositories.numbers.markDeleted(document.serial, now);
  });
  await sweepImages(app);
};
