import { useTexts } from '@city/client';
import { EMIRATE_NAMES, plateText, type Plate } from '@city/domain';
import classes from './signs.module.css';

export function ZoneSign({ code }: { code: string }) {
  return <span className={classes.sign}>{code}</span>;
}

export function PlateView({ plate }: { plate: Plate }) {
  const emirate = EMIRATE_NAMES[plate.emirate];
  return (
    <span
      className={classes.plate}
      role="img"
      aria-label={`${useTexts(emirate)} ${plateText(plate)}`}
    >
      {plate.code}
      <small>
        {emirate.ar}
        <br />
        {emirate.en}
      </small>
      {plate.number}
    </span>
  );
}
