import { toQueryResult } from '@city/client';
import { api, type Services } from '../../api/index.ts';

const DOWNLOADS = 'photos';

export interface Source {
  id: string;
  /** Where it is kept on the device, if it has not been uploaded. */
  folder?: string;
  isPdf?: boolean;
}

export const photoPlace = ({ id, folder = DOWNLOADS }: Source) => ({ folder, name: `${id}.jpg` });
const pdfPlace = ({ id }: Source) => ({ folder: DOWNLOADS, name: `${id}.pdf` });

async function findFile(source: Source, { client, device }: Services, signal: AbortSignal) {
  const place = source.isPdf ? pdfPlace(source) : photoPlace(source);
  const kept = await device.files.open(place);
  if (kept || source.folder) return kept?.uri;
  const params = { id: source.id };
  await device.files.write(place, await client.download('GET /v1/files/:id', { params }, signal));
  return (await device.files.open(place))?.uri;
}

export const { useFileUriQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    fileUri: build.query({
      queryFn: (source: Source, { extra, signal }) =>
        toQueryResult(findFile(source, extra as Services, signal)),
    }),
  }),
});
