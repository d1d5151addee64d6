import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Copy,
  SearchSheet,
  SectionTitle,
  Strip,
} from '~components/Common';
import NoPresets from '~components/Preset/NoPresets';
import PresetRow from '~components/Preset/PresetRow';
import {useLocale} from '~context/locale';
import {useReveal} from '~context/reveal';
import {usePages, useRead} from '~hooks/useRead';
import {useSteady} from '~hooks/useSteady';
import ItemChip from './ItemChip';

const PresetPicker = ({onAdd, onClose}) => {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [whenGone, setWhenGone] = useState();
  const closeThen = action =>
    setWhenGone(() => () => {
      onClose();
      action();
    });
  const link = (label, screen) => (
    <ActionButton
      kind="outline"
      label={label}
      onPress={() => closeThen(() => navigation.navigate(screen))}
    />
  );
  return (
    <SearchSheet
      title={t('presets.addFrom')}
      search={search}
      onSearch={setSearch}
      read={usePages('presets', {search})}
      renderRow={preset => (
        <PresetRow
          preset={preset}
          onPress={() => closeThen(() => onAdd(preset))}
        />
      )}
      empty={<NoPresets />}
      whenGone={whenGone}
      onClose={onClose}
      buttons={
        <>
          {link(t('presets.manage'), 'Presets')}
          {link(t('presets.new'), 'PresetForm')}
        </>
      }
    />
  );
};

/** The most used presets, one tap each, and the way to all the others. */
const PresetShelf = ({onAdd}) => {
  const {t} = useLocale();
  const favourites = useRead('favouritePresets').data;
  const [isPicking, setIsPicking] = useState(false);
  const [added, setAdded] = useState(0);
  const shelf = useRef(null);
  const reveal = useReveal();
  const add = useSteady(preset => {
    Keyboard.dismiss();
    onAdd(preset);
    setAdded(added + 1);
  });

  // Each new line pushes the shelf down, and the next tap needs it in view.
  useEffect(() => {
    if (added > 0) {
      reveal(shelf.current);
      reveal(null);
    }
  }, [added, reveal]);

  return (
    <View ref={shelf} collapsable={false} style={styles.shelf}>
      <SectionTitle
        title={t('presets.title')}
        link={{label: t('presets.addFrom'), onPress: () => setIsPicking(true)}}
      />
      {favourites?.length === 0 ? (
        <Copy variant="caption" ink="muted">
          {t('presets.emptyMessage')}
        </Copy>
      ) : (
        <Strip>
          {favourites?.map(preset => (
            <ItemChip
              key={preset.id}
              item={preset}
              currencyCode={preset.currencyCode}
              onPress={add}
            />
          ))}
        </Strip>
      )}
      {isPicking && (
        <PresetPicker onAdd={add} onClose={() => setIsPicking(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  shelf: {gap: 12},
});

export default memo(PresetShelf);
