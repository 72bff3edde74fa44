import { RawReply } from './raw-replies.ts';

const pageLeadingTo = (url: string) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>City Transport</title>
<a href="${url.replaceAll('&', '&amp;')}" style="display: block; margin: 40vh 20px 0; padding: 16px;
  border-radius: 16px; background: #0B3C6F; color: white; font: 600 18px/1.6 sans-serif;
  text-align: center; text-decoration: none">Return to the app<br><span lang="ar">العودة إلى التطبيق</span></a>`;

/**
 * Chrome on Android may refuse to open an app unless a tap led there, and an approval given in
 * UAE PASS or a bank's app is no tap on the page. So there, the redirect comes with a button.
 */
export function returnToApp(returnUrl: string, query: Record<string, string>): RawReply {
  const url = `${returnUrl}?${new URLSearchParams(query).toString()}`;
  return new RawReply((reply) =>
    !url.startsWith('http') && reply.request.headers['user-agent']?.includes('Android')
      ? reply
          .header('refresh', `0; url=${url}`)
          .type('text/html; charset=utf-8')
          .send(pageLeadingTo(url))
      : reply.redirect(url, 303),
  );
}
