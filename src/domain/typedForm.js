// Between stored values and a form's text. `numbers` maps a form's number
// fields to their ranges in numberFields.js.
import {readField, showField} from './numberFields';
import {check} from './schemas';

export const showNumbers = (values, numbers, locale) => {
  const typed = {...values};
  for (const [name, field] of Object.entries(numbers)) {
    typed[name] = showField(values[name], field, locale);
  }
  return typed;
};

/** A number that cannot be read is null in `values`, and listed in `problems`. */
export const readNumbers = (typed, numbers, locale) => {
  const values = {...typed};
  const problems = {};
  for (const [name, field] of Object.entries(numbers)) {
    const {value = null, ...problem} = readField(typed[name], field, locale);
    values[name] = value;
    if (problem.error) {
      problems[name] = problem;
    }
  }
  return {values, problems};
};

/**
 * Returns `{value}` or `{problems}`. `conflicts` looks across fields once each
 * is valid alone, and returns error codes by field.
 */
export const checkForm = ({values, problems}, {schema, conflicts}) => {
  const checked = check(schema, values);
  const all = {...checked.problems, ...problems};
  if (checked.value && conflicts) {
    for (const [name, error] of Object.entries(conflicts(checked.value))) {
      all[name] ??= {error};
    }
  }
  return Object.keys(all).length > 0 ? {problems: all} : checked;
};
