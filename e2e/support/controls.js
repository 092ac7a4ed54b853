export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}
