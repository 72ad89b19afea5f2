import { getButton, getTextbox } from './locators.js';

/** Requests a code for `email` on the sign-in screen and resolves to the code that was mailed. */
export async function requestCode(page, backend, email) {
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Six-digit code').waitFor();
  return backend.inbox.findLatestCode(email);
}

export async function signInOnScreen(page, backend, email) {
  const code = await requestCode(page, backend, email);
  await getTextbox(page, 'Six-digit code').fill(code);
  await getButton(page, 'Sign in').click();
}
