import {memo, useMemo} from 'react';
import Pdf from 'react-native-pdf';
import {fileUrl} from './files';

/** iOS loads the file again whenever a prop changes, so all must stay the same. */
const PdfViewer = ({path, width, height, background, onError}) => {
  const source = useMemo(() => ({uri: fileUrl(path)}), [path]);
  const style = useMemo(
    () => ({width, height, backgroundColor: background}),
    [width, height, background],
  );
  return (
    <Pdf
      source={source}
      style={style}
      fitPolicy={0}
      spacing={12}
      trustAllCerts={false}
      onError={onError}
    />
  );
};

export default memo(PdfViewer);
