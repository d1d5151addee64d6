import {useController} from 'react-hook-form';
import {useErrorText} from './useErrorText';

// Typing on may yet mend these, so they wait until the field is left or submitted.
const UNFINISHED = [
  'required',
  'empty',
  'notANumber',
  'ambiguous',
  'tooSmall',
  'email',
  'iban',
  'link',
  'colour',
  'yearToken',
];

/** A form's field, with the error to show beside it now, if any. */
export const useField = (form, name) => {
  const errorText = useErrorText();
  const {field, fieldState, formState} = useController({
    control: form.control,
    name,
  });
  const {error, isTouched} = fieldState;
  const isSettled = formState.isSubmitted || (isTouched && field.value);
  const shows = error && (isSettled || !UNFINISHED.includes(error.type));
  return {
    ...field,
    error: shows ? errorText({code: error.type, details: error.details}) : null,
  };
};
