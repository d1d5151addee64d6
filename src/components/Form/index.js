export {RadioField, SegmentField, ToggleField} from './ChoiceFields';
export {default as ContactFields} from './ContactFields';
export {default as DayBox} from './DayBox';
export {default as DayField} from './DayField';
export {default as DayPicker} from './DayPicker';
export {default as FormPage} from './FormPage';
export {default as FormSheet} from './FormSheet';
export {
  MoneyField,
  NumberField,
  QUANTITY_AND_PRICE,
  QuantityField,
  RateField,
} from './NumberFields';
export {default as TextField} from './TextField';
