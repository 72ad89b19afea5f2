import { act, fireEvent, screen } from '@testing-library/react-native';
import { deleteRecord, putWeightLog } from '@tsugimeshi/core';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { Polyline } from 'react-native-svg';
import {
  createTestServices,
  openStoredDiary,
  renderApp,
  storeDieter,
  TODAY,
} from './support/renderApp.js';

jest.useFakeTimers();
const consoleError = jest.spyOn(console, 'error');

test("the platform's back button goes one onboarding step back and keeps the input", async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const services = createTestServices();
  await storeDieter(services);
  const replica = await openStoredDiary(services);
  await replica.commit([deleteRecord('profile', 'profile')]);
  await replica.close();
  renderApp(services);

  fireEvent.press(await screen.findByText('I understand'));
  const heightField = await screen.findByLabelText('Height');
  await act(async () => fireEvent.changeText(heightField, '160'));
  await act(async () => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else fireEvent.press(screen.getByLabelText('Back'));
  });
  fireEvent.press(screen.getByText('I understand'));

  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('160');
  expect(exitApp).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});

test('Progress draws the graph with the native SVG components', async () => {
  const services = createTestServices();
  await storeDieter(services, {
    mutations: [putWeightLog('2026-12-20', 63), putWeightLog(TODAY, 62)],
  });
  renderApp(services);
  fireEvent.press(await screen.findByText('Progress'));

  const graph = await screen.findByLabelText(/^Weight graph with 2 weigh-ins/);
  const [plotContainer] = graph.findAll((node) => node.props.onLayout);
  fireEvent(plotContainer, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(graph.findByType(Polyline).props.points).toMatch(/^6,[\d.]+ 294,[\d.]+$/);
  expect(consoleError).not.toHaveBeenCalled();
});
