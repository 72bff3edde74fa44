import { MAX_REPORT_PHOTOS } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useDevice, type PickedFile } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Notice } from '../../ui/index.ts';
import { photoPlace, Photos, SourceButtons } from '../files/index.ts';
import { formTexts } from './form-texts.ts';
import type { Answers } from './unsent-report.ts';

interface Props {
  folder: string;
  isBusy: boolean;
  onBusy: (isBusy: boolean) => void;
}

/** Each photo is shrunk and put in durable storage as soon as it is picked. */
export function PhotosField({ folder, isBusy, onBusy }: Props) {
  const t = useTexts(formTexts);
  const { pickers, files } = useDevice();
  const { control, getValues } = useFormContext<Answers>();
  const { value: ids, onChange } = useController({ control, name: 'photoIds' }).field;
  const [hasFailed, setHasFailed] = useState(false);
  const room = MAX_REPORT_PHOTOS - ids.length;

  async function add(photos: PickedFile[]): Promise<void> {
    if (photos.length === 0) return;
    onBusy(true);
    setHasFailed(false);
    try {
      for (const photo of photos.slice(0, room)) {
        const id = randomUUID();
        // Most browsers cannot decode HEIC, which the server can.
        const shrunk = await pickers.shrink(photo).catch(() => photo);
        await files.keep(photoPlace({ id, folder }), shrunk);
        onChange([...getValues('photoIds'), id]);
      }
    } catch {
      setHasFailed(true);
    }
    onBusy(false);
  }

  const addRecovered = useEffectEvent(add);
  useEffect(() => void pickers.recover().then((photos) => addRecovered(photos)), [pickers]);

  return (
    <>
      <Photos
        ids={ids}
        folder={folder}
        onRemove={(removed) => onChange(ids.filter((id) => id !== removed))}
      />
      {hasFailed && <Notice tone="bad" text={t.notStored} />}
      <SourceButtons sources={['camera', 'gallery']} room={isBusy ? 0 : room} onPick={add} />
    </>
  );
}
