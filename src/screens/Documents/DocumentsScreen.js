import {useState} from 'react';
import {View} from 'react-native';
import {
  BlankState,
  IconButton,
  LinkButton,
  MenuSheet,
  Meter,
  NoMatches,
  Page,
  RowList,
  SearchBox,
} from '~components/Common';
import {renderDocumentRow} from '~components/Document/DocumentRow';
import {TYPE_ICONS} from '~components/Document/looks';
import {useLocale} from '~context/locale';
import {useRoom} from '~context/room';
import {TYPES} from '~domain/status';
import {useAction} from '~hooks/useAction';
import {useDocumentFilter} from '~hooks/useDocumentFilter';
import {useJobs} from '~hooks/useJobs';
import {useNewDocument} from '~hooks/useNewDocument';
import {useProgress} from '~hooks/useProgress';
import {usePages} from '~hooks/useRead';
import {column, GUTTER, themedStyles} from '~theme';
import Filters from './components/Filters';

const DocumentsScreen = ({route}) => {
  const styles = useStyles();
  const {t} = useLocale();
  const {isNarrow} = useRoom();
  const ExportButton = isNarrow ? IconButton : LinkButton;
  const {shareCsv} = useJobs();
  const newDocument = useNewDocument();
  const [run] = useAction();
  const [progress, withProgress] = useProgress();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const {choices, filter, isFiltered, choose, clear} = useDocumentFilter(
    route.params?.filter,
  );
  const read = usePages('documents', filter);

  const exportCsv = () =>
    run(() => withProgress(onProgress => shareCsv({filter, onProgress})));
  const add = {
    label: t('new.document'),
    onPress: () => setIsChoosingType(true),
  };

  return (
    <Page
      fixed
      title={t('tabs.Documents')}
      actions={
        <>
          <ExportButton
            icon="tray-arrow-up"
            ink="onHeader"
            label={t('documents.export')}
            style={[styles.export, !isNarrow && styles.labelled]}
            onPress={exportCsv}
          />
          <IconButton filled icon="plus" {...add} />
        </>
      }
      below={
        <SearchBox
          label={t('documents.search')}
          value={choices.search}
          onChange={search => choose({search})}
        />
      }>
      <View style={styles.filters}>
        <Filters choices={choices} onChoose={choose} />
        {progress !== null && progress < 1 && (
          <Meter label={t('documents.export')} fraction={progress} />
        )}
      </View>
      <RowList
        read={read}
        query={filter}
        renderRow={renderDocumentRow}
        empty={
          isFiltered ? (
            <NoMatches onClear={clear} />
          ) : (
            <BlankState
              icon="file-document-multiple-outline"
              title={t('documents.emptyTitle')}
              message={t('documents.emptyMessage')}
              action={{...add, label: t('documents.writeOne')}}
            />
          )
        }
      />
      {isChoosingType && (
        <MenuSheet
          title={add.label}
          options={TYPES.map(type => ({
            value: type,
            label: t(`new.${type}`),
            icon: TYPE_ICONS[type],
          }))}
          onChoose={newDocument}
          onClose={() => setIsChoosingType(false)}
        />
      )}
    </Page>
  );
};

const useStyles = themedStyles(colors => ({
  export: {
    marginRight: 8,
    borderWidth: 1,
    borderColor: colors.headerOutline,
    borderRadius: 24,
  },
  labelled: {paddingHorizontal: 14},
  filters: {
    ...column,
    zIndex: 1,
    gap: 8,
    marginBottom: -12,
    paddingTop: 12,
    paddingBottom: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.page,
  },
}));

export default DocumentsScreen;
