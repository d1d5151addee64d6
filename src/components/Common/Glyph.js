import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useColors} from '~theme';

/** An icon. Screen readers skip it, so its control needs words of its own. */
const Glyph = ({name, size = 22, ink = 'text'}) => {
  const colors = useColors();
  const color = colors[ink] ?? colors.tones[ink].ink;
  return (
    <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />
  );
};

export default memo(Glyph);
