import { useEffect, useState, type ComponentProps } from 'react';
import { Button } from '../../ui/index.ts';

const DOUBLE_TAP_MS = 500;

/**
 * Takes no tap as it appears. It stands where the last screen's main action stood, so the second
 * half of a double tap on that would otherwise charge a saved card.
 */
export function GuardedButton(props: ComponentProps<typeof Button>) {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsNew(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} isInert={isNew} />;
}
