import { api, downloadOnce, task, type Services } from '../../api/index.ts';

const DOWNLOADS = 'photos';

export interface Source {
  id: string;
  /** Where it is kept on the device, if it has not been uploaded. */
  folder?: string;
  isPdf?: boolean;
}

export const photoPlace = ({ id, folder = DOWNLOADS }: Source) => ({ folder, name: `${id}.jpg` });
export const pdfPlace = ({ id }: Source) => ({ folder: DOWNLOADS, name: `${id}.pdf` });

async function findFile({ client, device }: Services, source: Source, signal: AbortSignal) {
  const place = source.isPdf ? pdfPlace(source) : photoPlace(source);
  if (source.folder) return (await device.files.open(place))?.uri;
  const params = { id: source.id };
  return downloadOnce(device, place, () =>
    client.download(
      'GET /v1/files/:id',
      { params },
      { type: source.isPdf ? 'pdf' : 'jpeg', signal },
    ),
  );
}

export const { useFileUriQuery } = api.injectEndpoints({
  endpoints: (build) => ({ fileUri: build.query(task(findFile)) }),
});
