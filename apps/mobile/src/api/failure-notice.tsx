import { Notice } from '../ui/index.ts';
import { useFailureText } from './failure-texts.ts';

/** Says why a request failed, or nothing when it did not. */
export function FailureNotice({ error }: { error: unknown }) {
  const explain = useFailureText();
  return error ? <Notice tone="bad" text={explain(error)} /> : null;
}
