/** A failure that the user is told about. `code` names its text in `errors`. */
export class AppError extends Error {
  constructor(code, details, cause) {
    super(code);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
    this.cause = cause;
  }
}

export const ensure = (condition, code, details) => {
  if (!condition) {
    throw new AppError(code, details);
  }
};

/** Gives an unexpected failure a code, and leaves a known one as it is. */
export const withCode = (error, code) =>
  error instanceof AppError ? error : new AppError(code, undefined, error);

/** `withCode` for `.catch`. */
export const failAs = code => error => {
  throw withCode(error, code);
};

/** For `.catch` on a clean-up whose failure the next launch makes good. */
export const ignore = () => {};
