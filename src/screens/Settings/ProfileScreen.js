import IdentityFields from '~components/Business/IdentityFields';
import {Notice, Panel} from '~components/Common';
import {ContactFields, FormPage} from '~components/Form';
import {useLocale} from '~context/locale';
import {PROFILE_FIELDS} from '~domain/schemas';
import {usePreferences} from '~hooks/usePreferences';

const ProfileScreen = () => {
  const {t} = useLocale();
  const {form, onSave} = usePreferences(PROFILE_FIELDS);
  return (
    <FormPage form={form} title={t('pages.Profile')} onSave={onSave}>
      <IdentityFields form={form} />
      <Panel>
        <ContactFields form={form} />
      </Panel>
      <Notice icon="lock-outline" text={t('settings.issuedStayFrozen')} />
    </FormPage>
  );
};

export default ProfileScreen;
