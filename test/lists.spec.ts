import { expect, test } from './support/fixtures';

test("acceptance 1: a fresh account's Today shows an empty state for every section", async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone(await stack.createUser());

  const emptyMessages = [
    'Nothing planned today',
    'No habits yet',
    'No to-dos due today',
    'Nothing to count down to',
  ];
  for (const message of emptyMessages) await expect(phone.getText(message)).toBeVisible();
  await expect(phone.page.getByRole('checkbox')).toHaveCount(0);
});
