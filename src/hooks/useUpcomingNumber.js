import {yearOf} from '~domain/dates';
import {useFields} from './useEntryForm';
import {useRead} from './useRead';

/** The number that a new document would get with the form's issue date. */
export const useUpcomingNumber = (form, type) => {
  const year = yearOf(useFields(form, ['issueDate']).issueDate);
  return useRead('upcomingNumber', {type, year}).data?.number ?? '…';
};
