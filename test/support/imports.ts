import { endpoints } from '@city/contract';
import { Value } from 'typebox/value';
import type { City } from './start-city.ts';

/** Uploads a file as the console does. Resolves to the review, or to the refusal. */
export async function uploadImport(
  city: City,
  { headers },
  subject: string,
  content,
  query: string,
) {
  const path = `/v1/staff/${subject}/import`;
  const body = new FormData();
  body.append('file', new Blob([content]), subject);
  const response = await fetch(`${city.apiUrl}${path}?${query}`, {
    method: 'POST',
    headers,
    body,
  });
  const answer = await response.json();
  if (response.ok) Value.Assert(endpoints[`POST ${path}`].response, answer);
  return answer;
}
