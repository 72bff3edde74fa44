import { startTransition, Suspense, useEffect, useState, type PropsWithChildren } from 'react';

/** Holds back what is slow to draw, or starts out of view, until the rest of a screen has been shown. */
export function AfterPaint({ children }: PropsWithChildren) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setIsPainted(true)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isPainted && <Suspense>{children}</Suspense>;
}
