import {TextBox} from '~components/Common';
import {useField} from '~hooks/useField';

const TextField = ({form, name, ...props}) => {
  const {ref, value, error, onChange, onBlur} = useField(form, name);
  return (
    <TextBox
      ref={ref}
      value={value ?? ''}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
};

export default TextField;
