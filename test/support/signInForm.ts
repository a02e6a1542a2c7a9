import type { Locator, Page } from '@playwright/test';

import type { SignInValues } from '@/domain/credentials';

export async function submitSignIn(page: Page, { email, password }: SignInValues): Promise<void> {
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export function getConsentCheckbox(page: Page): Locator {
  return page.getByRole('checkbox', { name: /18 or over/ });
}
