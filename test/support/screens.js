// Drives rendered screens in Jest, by what they say.
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

const PATIENCE = {timeout: 20_000};

export const pause = milliseconds =>
  act(() => new Promise(resolve => setTimeout(resolve, milliseconds)));

export const sees = text => screen.findAllByText(text, {}, PATIENCE);

export const until = expectation => waitFor(expectation, PATIENCE);

export const tap = async (name, role = 'button') => {
  const controls = await screen.findAllByRole(role, {name}, PATIENCE);
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
  await pause(0);
};

export const fill = async (label, text) => {
  const field = await screen.findByLabelText(label, {}, PATIENCE);
  await act(async () => fireEvent.changeText(field, text));
};

/** Sends the pad one touch event: 'onBegin', 'onUpdate' or 'onFinalize'. */
export const touchPad = (event, x, y) =>
  act(async () => getByGestureTestId('pen').handlers[event]({x, y}));

export const drawStroke = async () => {
  await touchPad('onBegin', 10, 10);
  await touchPad('onUpdate', 90, 40);
  await touchPad('onFinalize');
};
