import { Suspense, useEffect, useState, type PropsWithChildren } from 'react';

/** Holds back what is slow to start, such as a map, until the rest of the page has been drawn. */
export function AfterPaint({ children }: PropsWithChildren) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let timer: number;
    const frame = requestAnimationFrame(() => {
      timer = window.setTimeout(() => setIsPainted(true));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isPainted && <Suspense>{children}</Suspense>;
}
