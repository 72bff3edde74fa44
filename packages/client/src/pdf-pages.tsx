import { defineTexts } from '@city/domain';
import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { useTexts } from './locale.ts';

GlobalWorkerOptions.workerSrc = '/workers/pdf.worker.min.mjs';

const MAX_SIDE_PIXELS = 2000;

/** Twice what is shown: sharp when enlarged, and not so fine that shrinking it breaks the letters. */
const longSidePixels = ({ clientWidth, clientHeight }: HTMLElement) =>
  Math.min(MAX_SIDE_PIXELS, 2 * devicePixelRatio * Math.max(clientWidth, clientHeight));

const texts = defineTexts({
  en: { page: (page: number, count: number) => `Page ${page} of ${count}` },
  ar: { page: (page, count) => `الصفحة ${page} من ${count}` },
});

/** Only uploaded PDFs need these, for scans and missing fonts. */
const RESOURCES = {
  cMapUrl: '/pdfjs/cmaps/',
  standardFontDataUrl: '/pdfjs/standard_fonts/',
  wasmUrl: '/pdfjs/wasm/',
};

interface Drawing {
  degrees?: number;
  /** These two dress each page. */
  className?: string;
  style?: CSSProperties;
  onError: () => void;
}

interface Props extends Drawing {
  url: string;
  placeholder: ReactNode;
}

export default function PdfPages({ url, placeholder, ...drawing }: Props) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const fail = useEffectEvent(drawing.onError);
  useEffect(() => {
    const loading = getDocument({ url, disableRange: true, verbosity: 0, ...RESOURCES });
    loading.promise.then(setPdf, () => loading.destroyed || fail());
    return () => void loading.destroy();
  }, [url]);

  if (!pdf) return placeholder;
  return Array.from({ length: pdf.numPages }, (_, index) => (
    <PdfPage key={index} pdf={pdf} number={index + 1} {...drawing} />
  ));
}

/** Drawn when it comes into view. */
function PdfPage({
  pdf,
  number,
  degrees = 0,
  onError,
  ...look
}: Drawing & { pdf: PDFDocumentProxy; number: number }) {
  const t = useTexts(texts);
  const element = useRef<HTMLCanvasElement>(null);
  const [isInView, setIsInView] = useState(false);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) =>
      setIsInView(entries.at(-1)?.isIntersecting ?? false),
    );
    if (element.current) observer.observe(element.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const canvas = element.current;
    if (!canvas || !isInView) return undefined;
    const stop = new AbortController();
    const draw = async () => {
      const page = await pdf.getPage(number);
      stop.signal.throwIfAborted();
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({
        scale: longSidePixels(canvas) / Math.max(width, height),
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
      ref={element}
      // A canvas inherits the page's direction, which would misplace each letter in Arabic.
      dir="ltr"
      width={210}
      height={297}
      role="img"
      aria-label={t.page(number, pdf.numPages)}
      {...look}
    />
  );
}
