import {Columns} from '~components/Common';
import {DayField} from '~components/Form';
import {useLocale} from '~context/locale';
import {endDateFor} from '~domain/drafts';
import {fillIn, useFields} from '~hooks/useEntryForm';

/** The issue date and the end date, which follows it until it is set itself. */
const DateFields = ({form, type}) => {
  const {t} = useLocale();
  const {issueDate} = useFields(form, ['issueDate']);
  return (
    <Columns>
      <DayField
        form={form}
        name="issueDate"
        label={t('fields.issueDate')}
        onChange={day =>
          fillIn(form, {
            issueDate: day,
            dueOrValidDate: endDateFor(form.getValues(), day),
          })
        }
      />
      <DayField
        form={form}
        name="dueOrValidDate"
        label={t(`fields.endDate.${type}`)}
        min={issueDate}
        onChange={day =>
          fillIn(form, {dueOrValidDate: day, endDateChosen: true})
        }
      />
    </Columns>
  );
};

export default DateFields;
