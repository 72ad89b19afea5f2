/** Returns the button in `scope` whose name equals the string, or matches the pattern, `name`. */
export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });

export const getTextbox = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const getGroup = (scope, name) => scope.getByRole('group', { name, exact: true });

/** Returns the top sheet or the side panel. */
export const getSheet = (page) => page.getByRole('dialog');

export const getCards = (page) => getGroup(page, 'Suggested dishes').getByRole('group');

export const getTodayBar = (page, slotLabel) =>
  getButton(getGroup(page, 'Today'), new RegExp(`^${slotLabel},`));

/** Opens the screen `name` from the side panel. */
export async function openFromMenu(page, name) {
  await getButton(page, 'Menu').click();
  await getButton(getSheet(page), name).click();
}

/** Steps through the Next meal carousel and resolves to the name of each card. */
export async function listCardNames(page) {
  await getCards(page).first().waitFor();
  const nextButton = getButton(page, 'Next dish');
  while (await nextButton.isVisible()) await nextButton.click();
  return getCards(page).evaluateAll((cards) => cards.map((card) => card.ariaLabel));
}
