import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { test as baseTest, expect } from '@playwright/test';
import { seedDemoData } from '@ridebell/dev/seed/index.js';
import { toInstant } from '@ridebell/domain';
import express, { static as serveStatic } from 'express';
import { startServerProcess } from '../../support/serverProcess.js';

const EXPORT_DIRECTORY = fileURLToPath(new URL('../../../dev/preview/dist', import.meta.url));

function storeSession({ token, userId }) {
  if (sessionStorage.length > 0) return;
  sessionStorage.setItem('secureStorage.token', token);
  sessionStorage.setItem('ridebell.userId', userId);
}

/**
 * Playwright's `test` with `server`, the seeded `demo` data that all tests share, and
 * `openApp(account?)`, which returns a page of the exported preview. An uncaught error fails the test.
 */
export const test = baseTest.extend({
  previewUrl: [
    async ({ browserName: _browserName }, provideFixture) => {
      const httpServer = express().use(serveStatic(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
      await once(httpServer, 'listening');
      await provideFixture(`http://127.0.0.1:${httpServer.address().port}`);
      httpServer.close();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ previewUrl }, provideFixture) => {
      const server = await startServerProcess({ corsOrigins: [previewUrl] });
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],

  demo: [
    async ({ server }, provideFixture) => {
      const demo = await seedDemoData(server);
      await server.clock.setInstant(toInstant(Date.now()));
      await provideFixture(demo);
    },
    { scope: 'worker' },
  ],

  async openApp({ browser, viewport, previewUrl, server }, provideFixture) {
    const context = await browser.newContext({ viewport, timezoneId: server.timeZone });
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));

    await provideFixture(async (account) => {
      const page = await context.newPage();
      if (account)
        await page.addInitScript(storeSession, { token: account.token, userId: account.user.id });
      await page.goto(`${previewUrl}/?apiUrl=${server.apiUrl}&allowPush`);
      return page;
    });
    await context.close();
    expect(pageErrors).toEqual([]);
  },
});
