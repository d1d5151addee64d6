import {View} from 'react-native';
import {useLocale} from '~context/locale';
import {radius, row, themedStyles} from '~theme';
import BareInput from './BareInput';
import Glyph from './Glyph';
import IconButton from './IconButton';

const SearchBox = ({label, value, onChange}) => {
  const styles = useStyles();
  const {t} = useLocale();
  return (
    <View style={styles.box}>
      <Glyph name="magnify" ink="muted" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          ink="muted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    ...row,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: {paddingHorizontal: 8, fontSize: 15},
}));

export default SearchBox;
