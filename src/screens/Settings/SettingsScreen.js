import {useState} from 'react';
import {languageName, localeName} from '~components/Business/regionNames';
import {
  ListRow,
  MenuSheet,
  Page,
  Panel,
  SectionTitle,
} from '~components/Common';
import {useDevice} from '~context/device';
import {useLocale} from '~context/locale';
import {yearOf} from '~domain/dates';
import {CSV_STYLES} from '~domain/schemas';
import {joinFacts} from '~domain/text';
import {useAction} from '~hooks/useAction';
import {useJobs} from '~hooks/useJobs';
import {useRead} from '~hooks/useRead';
import {useSession} from '~hooks/useSession';
import {useUpgrade} from '~hooks/useUpgrade';
import ProPanel from './components/ProPanel';

const SettingsScreen = ({navigation}) => {
  const {t, format, language, today} = useLocale();
  const {version} = useDevice();
  const {settings, isPro} = useSession();
  const {saveSettings} = useJobs();
  const upgrade = useUpgrade();
  const [run] = useAction();
  const [isChoosingCsv, setIsChoosingCsv] = useState(false);
  const numbering = useRead('numbering', yearOf(today)).data;
  const lastBackupAt = useRead('backupState').data?.lastBackupAt;
  const {taxName, taxRatePct} = settings;

  const link = (
    page,
    icon,
    subtitle,
    onPress = () => navigation.navigate(page),
  ) => (
    <ListRow
      icon={icon}
      title={t(`pages.${page}`)}
      subtitle={subtitle}
      mark="chevron-right"
      onPress={onPress}
    />
  );
  const openBranding = async () => {
    if (isPro || (await upgrade())) {
      navigation.navigate('Branding');
    }
  };

  return (
    <Page title={t('tabs.Settings')} subtitle={settings.name}>
      <ProPanel onUpgrade={upgrade} />
      <SectionTitle title={t('settings.business')} />
      <Panel rows>
        {link('Profile', 'storefront-outline', t('settings.profileHint'))}
        {link('Payment', 'bank-outline', t('settings.paymentHint'))}
        {link(
          'Branding',
          'palette-outline',
          joinFacts(!isPro && t('pro.pro'), t('settings.brandingHint')),
          openBranding,
        )}
      </Panel>
      <SectionTitle title={t('settings.documents')} />
      <Panel rows>
        {link(
          'Tax',
          'percent-outline',
          taxRatePct === '0'
            ? t('tax.none')
            : t('sums.tax', {name: taxName, rate: format.percent(taxRatePct)}),
        )}
        {link(
          'Defaults',
          'tune-variant',
          t('sums.markup', {rate: format.percent(settings.markupPct)}),
        )}
        {link(
          'Numbering',
          'pound',
          joinFacts(numbering?.quoteNumber, numbering?.invoiceNumber),
        )}
        {link(
          'Region',
          'earth',
          joinFacts(settings.currencyCode, localeName(settings.locale, t)),
        )}
        {link(
          'Presets',
          'bookmark-multiple-outline',
          t('settings.presetsHint'),
        )}
      </Panel>
      <SectionTitle title={t('settings.data')} />
      <Panel rows>
        {link(
          'Backup',
          'shield-check-outline',
          lastBackupAt ? format.moment(lastBackupAt) : t('backup.never'),
        )}
        {link(
          'Csv',
          'file-delimited-outline',
          t(`csv.${settings.csvStyle}`),
          () => setIsChoosingCsv(true),
        )}
        <ListRow
          icon="translate"
          title={t('settings.language')}
          subtitle={joinFacts(
            languageName(language, t),
            t('settings.followsDevice'),
          )}
        />
        <ListRow
          icon="information-outline"
          title={t('app.name')}
          subtitle={t('settings.version', {version})}
        />
      </Panel>
      {isChoosingCsv && (
        <MenuSheet
          title={t('pages.Csv')}
          value={settings.csvStyle}
          options={CSV_STYLES.map(value => ({
            value,
            label: t(`csv.${value}`),
            hint: t(`csv.hint.${value}`),
          }))}
          onChoose={csvStyle => run(() => saveSettings({csvStyle}))}
          onClose={() => setIsChoosingCsv(false)}
        />
      )}
    </Page>
  );
};

export default SettingsScreen;
