import { createClerk, expect, test } from './support';

test('Acceptance check 11: clerk permissions', async ({ owner, page, phone }) => {
  const clerk = await createClerk(owner, ['refund', 'editPrice', 'adjustPoints']);

  await phone.open(clerk);

  await expect(page.getByRole('tab')).toContainText(['Checkout', 'Members', 'More']);
  await expect(page.getByRole('tab')).toHaveCount(3);
  await expect(page.getByRole('tab', { name: 'Reports' })).toBeHidden();
});

test("a permission that the owner grants shows on the clerk's phone", async ({ owner, page, phone, secondPhone }) => {
  await secondPhone.open(await createClerk(owner));
  await phone.open(owner);
  await phone.openMenuEntry('Staff');

  await page.getByRole('button', { name: /Lin/ }).click();
  await page.getByRole('switch', { name: 'View reports' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(secondPhone.page.getByRole('tab', { name: 'Reports' })).toBeVisible();
});

test('a deactivated clerk is signed out', async ({ owner, page, phone }) => {
  const clerk = await createClerk(owner);
  await phone.open(clerk);

  await owner.api.patch(`/staff/${clerk.staff.id}`, { active: false });

  await expect(page.getByText('You were signed out.')).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});
