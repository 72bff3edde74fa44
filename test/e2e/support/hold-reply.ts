import type { Page } from '@playwright/test';

/** The server answers the next such request at once, and the page hears of it only on `deliver`. */
export async function holdReply(page: Page, url: string) {
  const [answered, delivered] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  await page.route(
    url,
    async (route) => {
      const response = await route.fetch();
      answered.resolve();
      await delivered.promise;
      await route.fulfill({ response });
    },
    { times: 1 },
  );
  return { answered: answered.promise, deliver: delivered.resolve };
}
