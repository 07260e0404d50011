import { expect, test as baseTest, type BrowserContext, type Page } from '@playwright/test';
import { signUpOnboardedUser, type TestUser } from '../../support/testUser';
import { createHttpTransport } from '../../support/transport';
import { AppPage } from './appPage';

interface Fixtures {
  /** The dev entry, which has the in-memory stand-ins. */
  app: AppPage;
  productionApp: AppPage;
  secondDevice: AppPage;
  user: TestUser;
}

// Chromium itself logs every 4xx response and failed request.
const NETWORK_LOG_PREFIX = 'Failed to load resource';

function collectConsoleProblems(context: BrowserContext) {
  const problems: string[] = [];
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  context.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !message.text().startsWith(NETWORK_LOG_PREFIX)) problems.push(message.text());
  });
  return problems;
}

/** Fails the test if the app logged a warning or an error. */
async function provideApp(page: Page, serverUrl, provide) {
  const problems = collectConsoleProblems(page.context());
  await provide(new AppPage(page, serverUrl));
  expect(problems).toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  app: ({ page }, provide) => provideApp(page, process.env.TEST_DEV_ENTRY_URL, provide),
  productionApp: ({ page, baseURL }, provide) => provideApp(page, baseURL, provide),
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), process.env.TEST_DEV_ENTRY_URL, provide);
    await context.close();
  },
  baseURL: process.env.TEST_PRODUCTION_URL,
  user: async ({ baseURL }, provide) =>
    provide(await signUpOnboardedUser(createHttpTransport(baseURL!))),
});

export { expect };
