import {Image, View} from 'react-native';
import {Copy, Glyph, LinkButton, Panel, Tappable} from '~components/Common';
import {TextField} from '~components/Form';
import {useDevice} from '~context/device';
import {useFeedback} from '~context/feedback';
import {useLocale} from '~context/locale';
import {imageUri} from '~domain/images';
import {useAction} from '~hooks/useAction';
import {fillIn, useFields} from '~hooks/useEntryForm';
import {useRead} from '~hooks/useRead';
import {paper, radius, themedStyles} from '~theme';

/** The logo and the name. A picked logo waits in the form's `newLogo` until saved. */
const IdentityFields = ({form}) => {
  const styles = useStyles();
  const {t} = useLocale();
  const {confirm} = useFeedback();
  const device = useDevice();
  const [run] = useAction();
  const {newLogo, logoName} = useFields(form, ['newLogo', 'logoName']);
  const stored = useRead('image', logoName, {skip: !logoName}).data;
  const uri = newLogo ? imageUri(newLogo) : stored;

  const offerSettings = async error => {
    if (error.code !== 'photoAccessDenied') {
      throw error;
    }
    const wantsSettings = await confirm({
      icon: 'image-off-outline',
      tone: 'amber',
      title: t('errors.photoAccessDenied'),
      message: t('logo.allowAccess'),
      label: t('logo.openSettings'),
    });
    if (wantsSettings) {
      await device.openSettings();
    }
  };

  const pick = async () => {
    const picked = await device.pickLogo().catch(offerSettings);
    if (picked) {
      fillIn(form, {newLogo: picked});
    }
  };

  return (
    <Panel style={styles.panel}>
      <Tappable
        aria-label={uri ? t('logo.change') : t('logo.add')}
        onPress={() => run(pick)}
        style={[styles.slot, uri && styles.filled]}>
        {uri ? (
          <Image source={{uri}} resizeMode="contain" style={styles.logo} />
        ) : (
          <>
            <Glyph name="image-plus-outline" size={26} />
            <Copy variant="small">{t('logo.label')}</Copy>
          </>
        )}
      </Tappable>
      <View style={styles.name}>
        <TextField
          form={form}
          name="name"
          label={t('fields.businessName')}
          autoCapitalize="words"
          required
        />
        {Boolean(newLogo || logoName) && (
          <LinkButton
            label={t('logo.remove')}
            style={styles.remove}
            onPress={() => fillIn(form, {newLogo: null, logoName: null})}
          />
        )}
      </View>
    </Panel>
  );
};

const useStyles = themedStyles(colors => ({
  panel: {flexDirection: 'row', alignItems: 'flex-start'},
  slot: {
    minWidth: 76,
    minHeight: 76,
    alignItems: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.button,
  },
  filled: {borderStyle: 'solid', backgroundColor: paper.sheet},
  logo: {width: 64, height: 64},
  name: {flex: 1},
  remove: {alignSelf: 'flex-start', marginBottom: -12},
}));

export default IdentityFields;
