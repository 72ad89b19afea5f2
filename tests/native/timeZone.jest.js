import { act, fireEvent, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { createTestServices, renderApp, storeDieter } from './support/renderApp.js';

jest.useFakeTimers();

const advanceOneMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

test('a change of time zone reloads the app only after the open form is left', async () => {
  const services = createTestServices();
  services.getTimeZone = jest.fn(() => services.launchTimeZone);
  await storeDieter(services);
  renderApp(services);
  fireEvent.press(await screen.findByText('Progress'));
  fireEvent.press(await screen.findByText('Goal and body'));
  await screen.findByLabelText('Height');

  services.getTimeZone.mockReturnValue('Pacific/Chatham');
  await advanceOneMinute();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByLabelText('Back')));
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
