import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

export { expect, type AppDriver };

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, run) => {
    const app = new AppDriver(page);
    await run(app);
    expect(app.errors, 'page and console errors').toEqual([]);
  },
});
