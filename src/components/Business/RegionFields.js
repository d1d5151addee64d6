import {useState} from 'react';
import {LinkButton, ListRow, Notice, Panel, Tile} from '~components/Common';
import {useLocale} from '~context/locale';
import {CURRENCY_CODES, currencyAffix} from '~domain/money';
import {LOCALES} from '~domain/region';
import {fillIn, useFields} from '~hooks/useEntryForm';
import {useSession} from '~hooks/useSession';
import {
  countryName,
  currencyName,
  localeName,
  regionSample,
} from './regionNames';
import RegionPicker from './RegionPicker';

const PICKERS = {
  currencyCode: {ids: CURRENCY_CODES, nameOf: currencyName},
  locale: {ids: LOCALES, nameOf: localeName},
};

/** The currency and the locale. Setup also `offersTimeZone`'s country. */
const RegionFields = ({form, offersTimeZone}) => {
  const {t, language, today} = useLocale();
  const {detected} = useSession();
  const chosen = useFields(form, ['currencyCode', 'locale']);
  const [picking, setPicking] = useState(null);

  const matches = region =>
    region.locale === chosen.locale &&
    region.currencyCode === chosen.currencyCode;
  const adopt = ({locale, currencyCode}) =>
    fillIn(form, {locale, currencyCode});
  const sampleWith = (name, value) =>
    regionSample({
      ...chosen,
      [name]: value,
      language,
      day: name === 'locale' && today,
    });

  const titles = {
    currencyCode: t('region.currency'),
    locale: t('region.locale'),
  };
  const rowFor = name => {
    const title = PICKERS[name].nameOf(chosen[name], t);
    return {
      title,
      'aria-label': `${titles[name]}, ${title}`,
      subtitle: sampleWith(name, chosen[name]),
      mark: 'chevron-right',
      onPress: () => setPicking(name),
    };
  };
  const {prefix, suffix} = currencyAffix(chosen);
  const elsewhere = offersTimeZone && detected.byTimeZone;

  return (
    <>
      <Panel rows>
        <ListRow
          {...rowFor('currencyCode')}
          {...(chosen.currencyCode === detected.currencyCode && {
            subtitle: t('region.detected'),
          })}
          leading={<Tile letters={prefix ?? suffix} />}
        />
        <ListRow {...rowFor('locale')} icon="earth" />
        {!matches(detected) && (
          <LinkButton
            icon="cellphone"
            label={t('region.useDevice')}
            onPress={() => adopt(detected)}
          />
        )}
      </Panel>
      {elsewhere && !matches(elsewhere) && (
        <Notice
          icon="map-clock-outline"
          text={t('region.timeZoneSays', {
            country: countryName(elsewhere.country, t),
          })}
          links={[
            {
              label: t('region.useCountry', {currency: elsewhere.currencyCode}),
              onPress: () => adopt(elsewhere),
            },
          ]}
        />
      )}
      {picking && (
        <RegionPicker
          {...PICKERS[picking]}
          title={titles[picking]}
          detected={detected[picking]}
          current={chosen[picking]}
          sampleOf={id => sampleWith(picking, id)}
          onClose={() => setPicking(null)}
          onPick={id => {
            fillIn(form, {[picking]: id});
            setPicking(null);
          }}
        />
      )}
    </>
  );
};

export default RegionFields;
