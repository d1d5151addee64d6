import {fromBase64} from '~domain/base64';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {useEffect, useRef} from 'react';
import {useDevice} from '~context/device';

const GAP = 12;

const drawPages = async (base64, width, container) => {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = workerUrl;
  const pdf = await pdfjs.getDocument({data: fromBase64(base64)}).promise;
  const canvases = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const page = await pdf.getPage(number);
    const scale = (2 * width) / page.getViewport({scale: 1}).width;
    const viewport = page.getViewport({scale});
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${number}`,
      style: `display:block;width:100%;margin-bottom:${GAP}px;box-shadow:0 1px 6px #0003`,
    });
    await page.render({canvas, viewport}).promise;
    canvases.push(canvas);
    container.replaceChildren(...canvases);
  }
  await pdf.destroy();
};

const PdfViewer = ({path, width, height, background, onError}) => {
  const {files} = useDevice();
  const ref = useRef(null);
  useEffect(() => {
    const container = ref.current;
    files
      .read(path)
      .then(base64 => drawPages(base64, width, container))
      .catch(onError);
  }, [files, path, width, onError]);
  const style = {
    boxSizing: 'border-box',
    overflowY: 'auto',
    padding: GAP,
    width,
    height,
    background,
  };
  return <div ref={ref} tabIndex={0} style={style} />;
};

export default PdfViewer;
