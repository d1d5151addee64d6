// A list under a search box, as a page or as a sheet. `empty` shows when there
// are no rows and no search.
import {StyleSheet, View} from 'react-native';
import {useLocale} from '~context/locale';
import {GUTTER} from '~theme';
import NoMatches from './NoMatches';
import Page from './Page';
import RowList from './RowList';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const useParts = props => {
  const {t} = useLocale();
  const {searchLabel, search, onSearch, read, renderRow, empty, ...frame} =
    props;
  return {
    frame,
    box: (
      <SearchBox
        label={searchLabel ?? t('common.search')}
        value={search}
        onChange={onSearch}
      />
    ),
    list: (
      <RowList
        read={read}
        query={search}
        renderRow={renderRow}
        empty={search ? <NoMatches onClear={() => onSearch('')} /> : empty}
      />
    ),
  };
};

export const SearchPage = props => {
  const {frame, box, list} = useParts(props);
  return (
    <Page {...frame} below={box} fixed>
      {list}
    </Page>
  );
};

export const SearchSheet = props => {
  const {frame, box, list} = useParts(props);
  return (
    <Sheet {...frame} tall>
      <View style={styles.box}>{box}</View>
      {list}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  box: {paddingHorizontal: GUTTER, paddingVertical: 4},
});
