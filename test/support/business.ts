import { expect } from '@playwright/test';
import { createImage } from '../../server/test/media/support';

export async function openJob(phone, title) {
  await phone.tapTab('Business');
  await phone.tapButton(new RegExp(title));
  await expect(phone.page.getByRole('heading', { name: title })).toBeVisible();
}

/** Chooses a generated image in the photo source sheet, which must be open. */
export async function choosePhoto({ page, dialog }) {
  const fileChooser = page.waitForEvent('filechooser');
  await dialog.getByRole('button').nth(1).click();
  const buffer = await createImage(400, 300).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function drawSignature({ page }) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.locator('canvas').waitFor();
  const { x, y } = await pad.boundingBox();
  await page.mouse.move(x + 40, y + 150);
  await page.mouse.down();
  await page.mouse.move(x + 140, y + 50, { steps: 5 });
  await page.mouse.move(x + 260, y + 170, { steps: 5 });
  await page.mouse.up();
}
