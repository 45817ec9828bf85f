import { test as base, expect } from '@playwright/test';

import { PreviewApp } from './preview-app';
import { ProblemMonitor } from './problem-monitor';

interface Fixtures {
  /** Fails the test on a console error, an uncaught exception or a request to another host. */
  problemMonitor: ProblemMonitor;
  /** The app on the test's `page`. */
  app: PreviewApp;
  /** The app on a second phone, with storage of its own. */
  secondApp: PreviewApp;
}

export const test = base.extend<Fixtures>({
  problemMonitor: [
    async ({ context }, provide) => {
      const monitor = new ProblemMonitor();
      await monitor.watchContext(context);
      await provide(monitor);
      expect(monitor.getProblems(), 'console errors and external requests').toEqual([]);
    },
    { auto: true },
  ],
  app: async ({ page }, provide) => provide(new PreviewApp(page)),
  secondApp: async ({ browser, problemMonitor }, provide) => {
    const context = await browser.newContext();
    await problemMonitor.watchContext(context);
    await provide(new PreviewApp(await context.newPage()));
    await context.close();
  },
});

export { expect };
