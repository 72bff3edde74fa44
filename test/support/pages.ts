/** Presses a button on a stand-in's page, and gives the address to which it sends the browser. */
export async function submitForm(url: string, fields: Record<string, string>): Promise<string> {
  return locationOf(
    await fetch(url, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' }),
  );
}

export async function followRedirect(url: string): Promise<string> {
  return locationOf(await fetch(url, { redirect: 'manual' }));
}

async function locationOf(response: Response): Promise<string> {
  const text = await response.text();
  const location = response.headers.get('location');
  if (!location) throw new Error(`${response.url} answered ${response.status}: ${text}`);
  return location;
}
