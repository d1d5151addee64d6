import {withCode} from '~domain/errors';

/** The store holds plain data, so an error travels as its code and details. */
export const plainError = error => {
  const {code, details = {}} = withCode(error, 'unexpected');
  return {code, details};
};
