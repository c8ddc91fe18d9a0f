import {test as base, expect, type Page} from '@playwright/test';
import {type OpenAppOptions, PreviewApp} from './PreviewApp';

interface Fixtures {
  /** The first call uses `page`. Each later call opens another phone. */
  openApp(options?: OpenAppOptions): Promise<PreviewApp>;
}

/** A test fails when a page throws an uncaught error. */
export const test = base.extend<Fixtures>({
  openApp: async ({browser, page: firstPage}, provide) => {
    const pages: Page[] = [];
    const pageErrors: string[] = [];

    await provide(async (options = {}) => {
      const page = pages.length === 0 ? firstPage : await browser.newPage();
      pages.push(page);
      page.on('pageerror', error =>
        pageErrors.push(error.stack || error.message),
      );
      const app = new PreviewApp(page);
      await app.launch(options);
      return app;
    });

    await Promise.all(pages.slice(1).map(page => page.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export {expect};
