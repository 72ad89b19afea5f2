import { reloadOnTimeZoneChange } from '@tsugimeshi/client/src/services/device/reloadOnTimeZoneChange.js';
import { reloadAppAsync } from 'expo';

test('the app reloads only when it returns to the foreground in another time zone', () => {
  const getTimeZone = jest.fn(() => 'Asia/Tokyo');
  const subscribeToAppState = jest.fn();
  reloadOnTimeZoneChange({ getTimeZone, subscribeToAppState });
  const [reportAppState] = subscribeToAppState.mock.lastCall;

  reportAppState('active');
  getTimeZone.mockReturnValue('America/Chicago');
  reportAppState('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();

  reportAppState('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
