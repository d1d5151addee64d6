import {memo} from 'react';
import {Text} from 'react-native';
import {themedStyles, typography} from '~theme';

const INKS = [
  'text',
  'muted',
  'link',
  'danger',
  'onAccent',
  'onDanger',
  'onSelected',
  'onHeader',
  'onHeaderMuted',
];

/** All text. `variant` is a name in `typography`; `ink` is a colour's or a tone's. */
const Copy = ({variant = 'body', ink = 'text', align, style, ...props}) => {
  const styles = useStyles();
  return (
    <Text
      {...props}
      style={[styles[variant], styles[`${ink}Ink`], styles[align], style]}
    />
  );
};

const useStyles = themedStyles(colors => ({
  ...Object.fromEntries(
    Object.entries(typography).map(([name, face]) => [
      name,
      {...face, minWidth: 0, maxWidth: '100%'},
    ]),
  ),
  ...Object.fromEntries([
    ...INKS.map(name => [`${name}Ink`, {color: colors[name]}]),
    ...Object.entries(colors.tones).map(([name, {ink}]) => [
      `${name}Ink`,
      {color: ink},
    ]),
  ]),
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
}));

export default memo(Copy);
