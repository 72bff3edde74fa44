/** Goes through the staff provider as a browser would, until it is sent to a page of the console. */
export async function visitStaffProvider(consoleUrl: string, employee: string, path = '/') {
  const jar = new Map<string | undefined, string>();
  const cookie = () => [...jar.values()].map((line) => line.split(';')[0]).join('; ');

  let url = `${consoleUrl}/v1/staff/sign-in?locale=en&path=${encodeURIComponent(path)}`;
  let callbackUrl = '';
  while (!url.startsWith(consoleUrl) || url.startsWith(`${consoleUrl}/v1/`)) {
    const response = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: cookie() },
      ...(url.includes('/choose/') && { method: 'POST', body: new URLSearchParams({ employee }) }),
    });
    const [text, location] = [await response.text(), response.headers.get('location')];
    if (!location) throw new Error(`${url} answered ${response.status}: ${text}`);
    for (const line of response.headers.getSetCookie()) jar.set(line.split('=')[0], line);
    [callbackUrl, url] = [url, new URL(location, url).href];
  }
  const setCookie = jar.get('staff');
  return {
    arrivedAt: url.slice(consoleUrl.length),
    callbackUrl,
    setCookie,
    cookie: setCookie?.split(';')[0] ?? '',
  };
}
