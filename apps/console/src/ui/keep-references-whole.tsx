import { REFERENCE } from '@city/client';

/** Moves a reference to the next line instead of breaking it at a hyphen. */
export const keepReferencesWhole = (text: string) =>
  text.split(REFERENCE).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <span key={index} style={{ whiteSpace: 'nowrap' }}>
        {part}
      </span>
    ),
  );
