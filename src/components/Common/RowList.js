import {useCallback, useEffect, useRef} from 'react';
import {FlatList, View} from 'react-native';
import {column, GUTTER, radius, themedStyles} from '~theme';
import Awaiting from './Awaiting';

const keyOf = item => String(item.id ?? item.serial);

/**
 * A virtualised card of rows from `usePages`. `renderRow` should keep its
 * identity between renders. The list returns to its top when `query` changes.
 */
const RowList = ({read, query, renderRow, header, empty}) => {
  const styles = useStyles();
  const list = useRef(null);
  const count = read.data?.length;

  const shownQuery = useRef(query);
  useEffect(() => {
    if (shownQuery.current !== query) {
      shownQuery.current = query;
      list.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [query]);

  const renderItem = useCallback(
    ({item, index}) => (
      <View
        style={[
          styles.cell,
          index === 0 && styles.first,
          index === count - 1 && styles.last,
        ]}>
        {renderRow(item)}
      </View>
    ),
    [styles, count, renderRow],
  );

  return (
    <FlatList
      ref={list}
      data={read.error ? null : read.data}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        read.data && !read.error ? empty : <Awaiting read={read} />
      }
      onEndReached={read.loadMore}
      initialNumToRender={12}
      maxToRenderPerBatch={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
};

const useStyles = themedStyles(colors => ({
  list: {flex: 1},
  content: {...column, padding: GUTTER},
  header: {gap: 12, marginBottom: 12},
  cell: {
    paddingHorizontal: GUTTER - 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));

export default RowList;
