import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses `element` and resolves after the state updates that its handler awaits. */
export const pressElement = (element) => act(async () => fireEvent.press(element));

/** Waits for the element with `text` and presses it. */
export const pressText = async (text) => pressElement(await screen.findByText(text));
