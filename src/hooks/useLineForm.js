import {useEffect, useEffectEvent, useRef} from 'react';
import {useLocale} from '~context/locale';
import {isTooLarge, startsTaxable} from '~domain/drafts';
import {moneyField, QUANTITY, showField} from '~domain/numberFields';
import {lineSchema} from '~domain/schemas';
import {calculateTotals} from '~domain/totals';
import {showNumbers} from '~domain/typedForm';
import {fillIn, useEntryForm} from './useEntryForm';
import {useSession} from './useSession';

/**
 * The form in the line sheet, for the line that is `opened`. It starts over when
 * "Add another" opens the next, so that the sheet and the keyboard stay up.
 */
export const useLineForm = ({opened, pricing, onType}) => {
  const {locale} = useLocale();
  const {settings} = useSession();
  const price = moneyField(pricing.currencyDecimals);
  const numbers = {qty: QUANTITY, unitPriceMinor: price};
  const form = useEntryForm({
    values: opened.line,
    numbers,
    schema: lineSchema,
    conflicts: line =>
      isTooLarge(calculateTotals({...pricing, lines: [line]}))
        ? {unitPriceMinor: 'totalTooLarge'}
        : {},
  });

  const shown = useRef(opened);
  const show = useEffectEvent(() => {
    if (shown.current !== opened) {
      shown.current = opened;
      form.reset(showNumbers(opened.line, numbers, locale), {
        keepFieldsRef: true,
      });
      form.setFocus('description');
    } else if (opened.typed) {
      fillIn(form, opened.typed);
    }
  });
  useEffect(() => show(), [opened]);

  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => onType(values),
      }),
    [subscribe, onType],
  );

  /** "Taxable" follows the kind's default, unless it was set against it. */
  const setKind = kind => {
    const old = form.getValues();
    const follows = old.taxable === startsTaxable(old.kind, settings);
    fillIn(form, {
      kind,
      taxable: follows ? startsTaxable(kind, settings) : old.taxable,
    });
  };

  const complete = ({description, kind, unitPriceMinor}) => {
    setKind(kind);
    fillIn(form, {
      description,
      unitPriceMinor: showField(unitPriceMinor, price, locale),
    });
  };

  return {form, price, setKind, complete};
};
