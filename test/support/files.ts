import { randomUUID } from 'node:crypto';
import type { StoredFile } from '@city/contract';
import sharp from 'sharp';
import type { City } from './start-city.ts';

interface User {
  accessToken(): Promise<string>;
}

export const drawPicture = (width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background: '#2E9E63' } });

/** One page with a blue box. Readers rebuild the cross-reference table that it lacks. */
export const SAMPLE_PDF = Buffer.from(`%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 300 200]/Contents 4 0 R>> endobj
4 0 obj <</Length 30>> stream
0 0.2 0.4 rg 40 40 220 120 re f
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`);

export async function uploadFile(
  city: City,
  user: User,
  bytes: Uint8Array,
  { name = 'document', id = randomUUID() } = {},
): Promise<StoredFile> {
  const body = new FormData();
  body.append('file', new Blob([bytes]), name);
  const response = await fetchFile(city, user, id, { method: 'PUT', body });
  const answer = await response.json();
  if (!response.ok) throw Object.assign(new Error(JSON.stringify(answer)), answer);
  return answer;
}

export async function fetchFile(city: City, user: User, id: string, options: RequestInit = {}) {
  return fetch(`${city.apiUrl}/v1/files/${id}`, {
    ...options,
    headers: { authorization: `Bearer ${await user.accessToken()}` },
  });
}
