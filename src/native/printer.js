import {Platform} from 'react-native';
import {generatePDF} from 'react-native-html-to-pdf';
import {ensure} from '~domain/errors';
import {newId} from '~domain/ids';
import {createQueue} from '~domain/queue';
import {files, moveInto} from './files';
import {withinTime} from './timeLimit';

// Past Android's own 30 seconds, after which it takes the next job.
const PRINT_TIMEOUT_MS = 35_000;

// Overlapping jobs hang on iOS and are refused on Android.
const enqueue = createQueue();

export const printer = {
  /** iOS ignores the margins of @page, and Android ignores `padding`. */
  get needsCssMargins() {
    return Platform.OS === 'android';
  },

  print: ({html, path, width, height, margin}) =>
    enqueue(async () => {
      const {filePath} = await withinTime(
        PRINT_TIMEOUT_MS,
        generatePDF({
          html,
          width,
          height,
          fileName: newId(),
          bgColor: '#FFFFFF',
          shouldPrintBackgrounds: true,
          ...(printer.needsCssMargins ? {} : {padding: margin}),
        }),
      );
      await moveInto(path, filePath);
      // iOS reports success even when it could not write the file.
      ensure((await files.size(path)) > 0, 'pdfFailed');
    }),
};
