import { useState } from 'react';
import classes from './files.module.css';

/** Longer than a phone's screen, which is about 2.2 times its width. */
const LONG_RATIO = 2.5;

interface Props {
  url: string;
  name: string;
  degrees: number;
  onError: () => void;
}

/** A photo fits the stage. A long screenshot could not be read that way, and so scrolls. */
export function PhotoView({ url, name, degrees, onError }: Props) {
  const [uprightRatio, setUprightRatio] = useState(1);
  const isSideways = degrees % 180 > 0;
  const ratio = isSideways ? 1 / uprightRatio : uprightRatio;
  return (
    <div
      className={classes.frame}
      data-tall={ratio < 1 / LONG_RATIO}
      data-wide={ratio > LONG_RATIO}
      style={{ aspectRatio: ratio }}
    >
      <img
        src={url}
        alt={name}
        data-sideways={isSideways}
        style={{ rotate: `${degrees}deg` }}
        onLoad={({ currentTarget: image }) =>
          setUprightRatio(image.naturalWidth / image.naturalHeight)
        }
        onError={onError}
      />
    </div>
  );
}
