import {useCallback, useMemo, useState} from 'react';
import {ListRow, SearchSheet} from '~components/Common';
import {useLocale} from '~context/locale';
import {fold, joinFacts, searchWords} from '~domain/text';

/** Picks one of `ids` by its name or id. The detected and the current come first. */
const RegionPicker = ({
  title,
  ids,
  detected,
  current,
  nameOf,
  sampleOf,
  onPick,
  onClose,
}) => {
  const {t} = useLocale();
  const [search, setSearch] = useState('');

  const all = useMemo(() => {
    const optionFor = id => {
      const name = nameOf(id, t);
      return {id, name, key: fold(`${name} ${id}`)};
    };
    const first = [...new Set([detected, current])];
    const rest = ids
      .filter(id => !first.includes(id))
      .map(optionFor)
      .sort((a, b) => (a.key < b.key ? -1 : 1));
    return [...first.map(optionFor), ...rest];
  }, [ids, detected, current, nameOf, t]);

  const words = searchWords(search);
  const data = all.filter(({key}) => words.every(word => key.includes(word)));

  const renderRow = useCallback(
    ({id, name}) => (
      <ListRow
        title={name}
        subtitle={joinFacts(
          sampleOf(id),
          id === detected && t('region.detected'),
        )}
        role="radio"
        aria-checked={id === current}
        mark={id === current && 'check'}
        onPress={() => onPick(id)}
      />
    ),
    [sampleOf, detected, current, onPick, t],
  );

  return (
    <SearchSheet
      title={title}
      search={search}
      onSearch={setSearch}
      read={{data}}
      renderRow={renderRow}
      onClose={onClose}
    />
  );
};

export default RegionPicker;
