import { useEffect, useState } from 'react';
import type { StoredRecord } from '../storage/index.ts';
import { useAppDispatch } from './thunks.ts';

/** A form's personal answers, kept on the device. `stored` is undefined until the device has been asked. */
export function useStored<T>({ key }: StoredRecord<T>) {
  const dispatch = useAppDispatch();
  const [stored, setStored] = useState<{ value: T | undefined }>();

  useEffect(() => {
    void dispatch((_dispatch, _getState, { storage }) => storage.read<T>({ key }))
      .catch(() => undefined)
      .then((value) => setStored({ value }));
  }, [dispatch, key]);

  const store = (value: T | undefined) => {
    setStored({ value });
    dispatch((_dispatch, _getState, { storage }) =>
      value === undefined ? storage.remove({ key }) : storage.write({ key }, value),
    )
      // Storage that is full costs only the copy.
      .catch(() => {});
  };
  return [stored, store] as const;
}
