import { screen } from '@testing-library/react-native';
import { pressElement } from './support/pressElement.js';
import { createTestServices, renderApp, USER } from './support/renderApp.js';

jest.useFakeTimers();
const consoleError = jest.spyOn(console, 'error');

async function renderAsPro() {
  const services = createTestServices();
  const session = { signInId: 'initial', account: { user: { ...USER, role: 'pro' } } };
  await services.storage.setItem('session', JSON.stringify(session));
  await services.tokenStore.writeToken('test-token');
  renderApp(services);
}

test("a professional's client list and code form open offline", async () => {
  await renderAsPro();
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await pressElement(screen.getByText('Add a client'));
  expect(await screen.findByLabelText('Code from your client')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Link' })).toBeDisabled();
  expect(consoleError).not.toHaveBeenCalled();
});
