import { useLocale } from '@city/client';
import { ISSUER_NAMES, issuerText, plateText, type Plate } from '@city/domain';
import { Motorbike } from 'lucide-react';
import classes from './signs.module.css';

export function ZoneSign({ code }: { code: string }) {
  return <span className={classes.sign}>{code}</span>;
}

export function PlateView({ plate }: { plate: Plate }) {
  const locale = useLocale();
  const emirate = ISSUER_NAMES[plate.emirate];
  return (
    <span
      className={classes.plate}
      role="img"
      aria-label={`${issuerText(plate, locale)} ${plateText(plate)}`}
    >
      {plate.isMotorcycle && <Motorbike size={20} />}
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
