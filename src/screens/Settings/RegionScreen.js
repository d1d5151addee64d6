import RegionFields from '~components/Business/RegionFields';
import {Copy, Notice, Panel, SectionTitle, Segments} from '~components/Common';
import {FormPage} from '~components/Form';
import {useLocale} from '~context/locale';
import {paperFor, PAPERS} from '~domain/region';
import {fillIn, useFields} from '~hooks/useEntryForm';
import {usePreferences} from '~hooks/usePreferences';
import ExampleQuote from './components/ExampleQuote';

const FIELDS = ['currencyCode', 'locale', 'paper'];

const RegionScreen = () => {
  const {t} = useLocale();
  const {form, onSave} = usePreferences(FIELDS);
  const changes = useFields(form, FIELDS);
  // The region's own size is stored as no choice, so that it follows a new region.
  const usual = paperFor({locale: changes.locale});
  return (
    <FormPage form={form} title={t('pages.Region')} onSave={onSave}>
      <RegionFields form={form} />
      <Notice icon="lock-outline" text={t('region.onlyNew')} />
      <Panel>
        <Copy variant="label">{t('region.paper')}</Copy>
        <Segments
          label={t('region.paper')}
          options={PAPERS.map(value => ({value, label: t(`paper.${value}`)}))}
          value={paperFor(changes)}
          onChange={paper =>
            fillIn(form, {paper: paper === usual ? null : paper})
          }
        />
      </Panel>
      <SectionTitle title={t('settings.example')} />
      <ExampleQuote changes={changes} />
    </FormPage>
  );
};

export default RegionScreen;
