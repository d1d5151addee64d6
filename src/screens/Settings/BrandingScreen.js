import {View} from 'react-native';
import {Panel, Tappable, Wrap} from '~components/Common';
import {FormPage, TextField, ToggleField} from '~components/Form';
import PaperSample from '~components/Pro/PaperSample';
import {useLocale} from '~context/locale';
import {check} from '~domain/schemas';
import {colour} from '~domain/values';
import {fillIn, useFields} from '~hooks/useEntryForm';
import {usePreferences} from '~hooks/usePreferences';
import {brandSwatches, themedStyles} from '~theme';

const FIELDS = ['brandColor', 'hideFooter'];

const BrandingScreen = () => {
  const styles = useStyles();
  const {t} = useLocale();
  const {form, onSave} = usePreferences(FIELDS);
  const {brandColor, hideFooter} = useFields(form, FIELDS);
  const chosen = check(colour, brandColor).value;
  return (
    <FormPage form={form} title={t('pages.Branding')} onSave={onSave}>
      <PaperSample color={chosen} showsCredit={!hideFooter} />
      <Panel>
        <Wrap role="radiogroup" aria-label={t('branding.swatches')}>
          {Object.entries(brandSwatches).map(([name, hex]) => {
            const isChosen = hex === (chosen ?? brandSwatches.navy);
            return (
              <Tappable
                key={name}
                role="radio"
                aria-label={t(`colours.${name}`)}
                aria-checked={isChosen}
                style={[styles.ring, isChosen && styles.chosen]}
                onPress={() => fillIn(form, {brandColor: hex})}>
                <View style={[styles.swatch, {backgroundColor: hex}]} />
              </Tappable>
            );
          })}
        </Wrap>
        <TextField
          form={form}
          name="brandColor"
          label={t('branding.hex')}
          hint={t('branding.legible')}
          placeholder={brandSwatches.navy}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <ToggleField
          form={form}
          name="hideFooter"
          label={t('branding.hideFooter')}
        />
      </Panel>
    </FormPage>
  );
};

const useStyles = themedStyles(colors => ({
  ring: {
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: 24,
  },
  chosen: {borderColor: colors.selected},
  swatch: {
    width: 38,
    height: 38,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 19,
  },
}));

export default BrandingScreen;
