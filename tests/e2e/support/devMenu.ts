import { expect, type Page } from '@playwright/test';

/** Sets a switch of the dev menu, such as "Deny microphone". */
export async function setDevSetting(page: Page, label: string, isChecked: boolean): Promise<void> {
  await page.getByRole('button', { name: 'Dev menu' }).click();
  const settingSwitch = page.getByRole('switch', { name: label });
  await settingSwitch.setChecked(isChecked);
  await page.keyboard.press('Escape');
  await expect(settingSwitch).toBeHidden();
}
