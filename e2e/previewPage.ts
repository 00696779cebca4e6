import { type BrowserContextOptions, chromium, type Page } from 'playwright-core';
import { inject, onTestFinished } from 'vitest';
import which from 'which';

/** Opens the preview at `path` in a new phone-sized browser, which closes after the test. */
export async function openPreview(
  path: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const browser = await chromium.launch({
    executablePath: await which(process.env.CHROMIUM_PATH ?? 'chromium'),
  });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({
    baseURL: inject('previewUrl'),
    viewport: { width: 390, height: 844 },
    locale: 'en',
    ...options,
  });
  await page.goto(path);
  return page;
}

/** Presses the last matching button, which is the one on top when a sheet is open. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Waits for visible text that matches `pattern`, and returns all of it. */
export function readText(page: Page, pattern: string | RegExp): Promise<string> {
  return page.getByText(pattern).filter({ visible: true }).first().innerText();
}
