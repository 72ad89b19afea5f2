// A step is an async function of the context `{page, translator}`.
import { getSheet } from '../e2e/support/locators.js';

/** Matches a name that starts with the words `text`, in which a `%{placeholder}` matches anything. */
function createNamePattern(text) {
  const literals = text
    .split(/%\{\w+\}/)
    .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+').replace(/\s/g, '\\s')}($|[\\s,:])`);
}

/** Resolves to the top sheet, or else to the page. */
const getScope = async (page) => ((await getSheet(page).count()) > 0 ? getSheet(page) : page);

async function findControl({ page, translator }, role, label) {
  const text = typeof label === 'function' ? label(translator) : translator.t(label);
  return (await getScope(page)).getByRole(role, { name: createNamePattern(text) }).first();
}

/** Returns the step that presses a control. `label` is a message key or `(translator) => text`. */
export const pressControl =
  (label, role = 'button') =>
  async (context) =>
    (await findControl(context, role, label)).click();

/** Returns the step that types `value`, a string or `(translator) => text`, into a field. */
export const fillField = (labelKey, value) => async (context) =>
  (await findControl(context, 'textbox', labelKey)).fill(
    typeof value === 'function' ? value(context.translator) : value,
  );

/** Returns the step that presses the first button of the group that `label` names. */
export const pressFirstButton = (label) => async (context) =>
  (await findControl(context, 'group', label)).getByRole('button').first().click();

/** Returns the step that chooses the JPEG from `createBuffer()` in the photo library. */
export const choosePhoto = (createBuffer) => async (context) => {
  const [fileChooser, buffer] = await Promise.all([
    context.page.waitForEvent('filechooser'),
    createBuffer(),
    pressControl('photos.choose')(context),
  ]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
};

/** Returns the step that waits for a control, such as one that a server's reply adds. */
export const waitForControl =
  (label, role = 'button') =>
  ({ page, translator }) =>
    page
      .getByRole(role, { name: createNamePattern(translator.t(label)) })
      .first()
      .waitFor();
