import {momentOf} from '~domain/dates';
import {AppError, ignore} from '~domain/errors';

const askStore = question =>
  question.catch(error => {
    throw new AppError('storeUnavailable', undefined, error);
  });

/**
 * Only 'owned' and 'none' change the stored entitlement. The purchase is
 * finished after it is saved, so that the store offers it again if saving fails.
 */
const record = async ({database, device}, question) => {
  const {status, productId = null, finish} = await askStore(question);
  if (status !== 'owned' && status !== 'none') {
    return {status};
  }
  const isPro = status === 'owned';
  const lastVerifiedAt = momentOf(device.clock.now());
  await database.housekeep(({entitlement}) =>
    entitlement.save({isPro, productId, lastVerifiedAt}),
  );
  finish?.().catch(ignore);
  return {status, isPro};
};

export const loadPrice = ({device}) => askStore(device.billing.loadProduct());

export const buyPro = app => record(app, app.device.billing.purchase());

export const restorePro = app => record(app, app.device.billing.restore());

/** `onChange` is called when the store later reports a purchase by itself. */
export const verifyPro = (app, onChange) =>
  record(app, app.device.billing.currentEntitlement(onChange));
