import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionButton, Awaiting, Page} from '~components/Common';
import WithDocument from '~components/Document/WithDocument';
import {useDevice} from '~context/device';
import {useLocale} from '~context/locale';
import {useAction} from '~hooks/useAction';
import {useJobResult} from '~hooks/useJobResult';
import {useSharePdf} from '~hooks/useSharePdf';
import {useColors} from '~theme';
import {actionLook} from './components/actionLooks';

const Pages = ({id}) => {
  const {PdfViewer} = useDevice();
  const colors = useColors();
  const pdf = useJobResult('previewPdf', id);
  const [size, setSize] = useState(null);
  const [viewerError, setViewerError] = useState(null);
  const onError = useCallback(
    () => setViewerError({code: 'previewFailed'}),
    [],
  );
  const error = pdf.error ?? viewerError;
  const retry = () => {
    setViewerError(null);
    pdf.retry();
  };
  return (
    <View
      style={styles.pages}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize(layout)
      }>
      {pdf.data && size && !error ? (
        <PdfViewer
          path={pdf.data}
          width={size.width}
          height={size.height}
          background={colors.page}
          onError={onError}
        />
      ) : (
        <Awaiting read={{error, retry}} />
      )}
    </View>
  );
};

/** Sharing prints afresh, so it works even where the preview does not. */
const Preview = ({document}) => {
  const {t} = useLocale();
  const sharePdf = useSharePdf();
  const [run, sharing] = useAction();
  return (
    <Page
      fixed
      title={t('document.preview')}
      subtitle={document.number}
      buttons={
        <ActionButton
          {...actionLook('share', document, t)}
          busy={sharing}
          onPress={() => run(() => sharePdf(document))}
        />
      }>
      <Pages key={document.status} id={document.id} />
    </Page>
  );
};

const PreviewScreen = ({route}) => (
  <WithDocument id={route.params.id} screen={Preview} />
);

const styles = StyleSheet.create({
  pages: {flex: 1, overflow: 'hidden'},
});

export default PreviewScreen;
