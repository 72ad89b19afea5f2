import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { createTestServices, renderApp, storeDieter } from './support/renderApp.js';

jest.useFakeTimers();

const pressText = async (text) => fireEvent.press(await screen.findByText(text));
const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(500));

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await finishAnimations();
}

async function renderDieterApp() {
  const services = createTestServices();
  await storeDieter(services);
  renderApp(services);
}

if (Platform.OS === 'android') {
  test('the back button closes the top sheet, then the one below, then the screen', async () => {
    await renderDieterApp();
    fireEvent.press(await screen.findByLabelText(/^Dinner,/));
    await screen.findByText('Skip this meal');
    await pressText('Add what I ate');
    await pressText('Same as last time');
    await finishAnimations();
    expect(screen.queryByText('Roughly')).toBeNull();

    await pressBackButton();
    expect(screen.getByText('Roughly')).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.queryByText('Roughly')).toBeNull();
    expect(screen.getByText('Skip this meal')).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.queryByText('Skip this meal')).toBeNull();
  });
}

test("a screen reader's focus moves to a sheet's title and, after escape, back to its opener", async () => {
  const getFocusedProps = () => AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[0].props;
  await renderDieterApp();
  fireEvent.press(await screen.findByLabelText('Add'));
  await screen.findByText('Roughly');
  await finishAnimations();
  expect(getFocusedProps().children).toBe('Add what I ate');

  fireEvent(screen.getByText('Roughly'), 'accessibilityEscape');
  await finishAnimations();
  expect(getFocusedProps().accessibilityLabel).toBe('Add');
});

test("a screen reader speaks a field's error", async () => {
  renderApp();
  fireEvent.press(await screen.findByText('Send code'));
  await finishAnimations();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Enter an email address/),
  );
});

test('under a screen reader, Undo outlasts its six seconds', async () => {
  await renderDieterApp();
  const [chooseButton, ...otherButtons] = await screen.findAllByText('Choose this');
  // The cards that are off the screen are hidden from it.
  expect(otherButtons).toHaveLength(0);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  AccessibilityInfo.getRecommendedTimeoutMillis.mockImplementationOnce(
    async (timeoutMs) => timeoutMs,
  );
  fireEvent.press(chooseButton);
  await finishAnimations();

  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(screen.queryByText('Undo')).toBeNull();
});
