import { useTexts } from '@city/client';
import { useIntersection, useMergedRef } from '@mantine/hooks';
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import classes from './files.module.css';
import { texts } from './texts.ts';

GlobalWorkerOptions.workerSrc = new URL(
  'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
  import.meta.url,
).href;

/** Scans need the decoders, and some PDFs embed no fonts. `vite.config.ts` puts these in place. */
const RESOURCES = {
  cMapUrl: '/pdfjs/cmaps/',
  standardFontDataUrl: '/pdfjs/standard_fonts/',
  wasmUrl: '/pdfjs/wasm/',
};

/** Sharp when enlarged, and the same memory whatever size the page claims to be. */
const LONG_SIDE_PIXELS = 2000;

interface Props {
  url: string;
  degrees: number;
  onError: () => void;
}

export default function PdfPages({ url, ...drawing }: Props) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const fail = useEffectEvent(drawing.onError);
  useEffect(() => {
    const loading = getDocument({ url, disableRange: true, verbosity: 0, ...RESOURCES });
    loading.promise.then(setPdf, () => loading.destroyed || fail());
    return () => void loading.destroy();
  }, [url]);

  return (
    pdf &&
    Array.from({ length: pdf.numPages }, (_, index) => (
      <PdfPage key={index} pdf={pdf} number={index + 1} {...drawing} />
    ))
  );
}

/** Drawn when it comes into view. */
function PdfPage({
  pdf,
  number,
  degrees,
  onError,
}: Omit<Props, 'url'> & { pdf: PDFDocumentProxy; number: number }) {
  const t = useTexts(texts);
  const element = useRef<HTMLCanvasElement>(null);
  const { ref: watched, entry } = useIntersection<HTMLCanvasElement>();
  const isInView = entry?.isIntersecting;
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const canvas = element.current;
    if (!canvas || !isInView) return undefined;
    const stop = new AbortController();
    const draw = async () => {
      const page = await pdf.getPage(number);
      stop.signal.throwIfAborted();
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({
        scale: LONG_SIDE_PIXELS / Math.max(width, height),
        rotation: page.rotate + degrees,
      });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      const rendering = page.render({ canvas, viewport });
      stop.signal.addEventListener('abort', () => rendering.cancel());
      await rendering.promise;
    };
    draw().catch(() => stop.signal.aborted || fail());
    return () => stop.abort();
  }, [pdf, number, degrees, isInView]);

  return (
    <canvas
      ref={useMergedRef(element, watched)}
      // A canvas inherits the page's direction, which would misplace each letter in Arabic.
      dir="ltr"
      width={210}
      height={297}
      className={classes.page}
      role="img"
      aria-label={t.page(number, pdf.numPages)}
    />
  );
}
