import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useLocale} from '~context/locale';
import {readField} from '~domain/numberFields';
import {checkForm, readNumbers, showNumbers} from '~domain/typedForm';
import {useAction} from './useAction';

const asResolverResult = ({value = {}, problems = {}}) => ({
  values: value,
  errors: Object.fromEntries(
    Object.entries(problems).map(([name, {error, details}]) => [
      name,
      {type: error, details},
    ]),
  ),
});

/** A form of typed text, which `read` turns into `{value}` or `{problems}`. */
export const useTypedForm = ({initial, read}) => {
  const [defaultValues] = useState(initial);
  return useForm({
    defaultValues,
    mode: 'onChange',
    resolver: typed => asResolverResult(read(typed)),
  });
};

/** A form that starts from stored `values` and submits what `schema` accepts. */
export const useEntryForm = ({values, numbers = {}, schema, conflicts}) => {
  const {locale} = useLocale();
  return useTypedForm({
    initial: () => showNumbers(values, numbers, locale),
    read: typed =>
      checkForm(readNumbers(typed, numbers, locale), {schema, conflicts}),
  });
};

/** Sets fields as if the user had typed into them. */
export const fillIn = (form, values) =>
  Object.entries(values).forEach(([name, value]) =>
    form.setValue(name, value, {shouldDirty: true, shouldValidate: true}),
  );

/** The named fields as they are now. Only a change to these renders again. */
export const useFields = (form, names) => {
  const values = useWatch({control: form.control, name: names});
  return Object.fromEntries(names.map((name, at) => [name, values[at]]));
};

/** A number field's value as it is typed, or undefined while it cannot be read. */
export const useTypedNumber = (form, name, field) => {
  const {locale} = useLocale();
  return readField(useFields(form, [name])[name], field, locale).value;
};

/**
 * Returns `[submit, running]`. `submit(save)` checks the form, then saves. A
 * refusal that names one of the form's fields appears beside that field.
 */
export const useSubmit = form => {
  const [run, running] = useAction();

  const saveOrShow = save => async value => {
    try {
      await save(value);
    } catch (error) {
      const {code, details} = error;
      if (!(details?.field in form.getValues())) {
        throw error;
      }
      form.setError(details.field, {type: code, details}, {shouldFocus: true});
    }
  };

  const submit = (save, {name, onInvalid} = {}) =>
    run(form.handleSubmit(saveOrShow(save), onInvalid), name);
  return [submit, running];
};
