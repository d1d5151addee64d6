import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReveal} from '~context/reveal';
import BareInput from './BareInput';
import Copy from './Copy';
import FieldFrame from './FieldFrame';

const Affix = ({children, style}) =>
  typeof children === 'string' ? (
    <Copy ink="muted" aria-hidden style={style}>
      {children}
    </Copy>
  ) : (
    children
  );

/** A labelled text input. `prefix` and `suffix` are text or controls in its box. */
const TextBox = ({
  label,
  required,
  error,
  hint,
  prefix,
  suffix,
  onBlur,
  ...input
}) => {
  const frame = useRef(null);
  const reveal = useReveal();
  const [focused, setFocused] = useState(false);

  useEffect(() => {
    if (!focused) {
      return undefined;
    }
    reveal(frame.current);
    return () => reveal(null);
  }, [focused, error, reveal]);

  return (
    <FieldFrame ref={frame} {...{label, required, error, hint, focused}}>
      <Affix style={styles.prefix}>{prefix}</Affix>
      <BareInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-required={required}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
      />
      <Affix style={styles.suffix}>{suffix}</Affix>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  prefix: {marginLeft: 12, marginRight: -4},
  suffix: {marginLeft: -4, marginRight: 12},
});

export default TextBox;
