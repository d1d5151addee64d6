import {useField} from '~hooks/useField';
import DayBox from './DayBox';

const DayField = ({form, name, ...props}) => {
  const {value, error, onChange} = useField(form, name);
  return <DayBox value={value} error={error} onChange={onChange} {...props} />;
};

export default DayField;
