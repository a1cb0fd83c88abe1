import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {advanceTime} from './renderScene';

// Long enough for RTK Query's batched updates and a sheet's first frames.
const SETTLE_DURATION_MS = 100;

/** Presses a control, and waits for the requests and renders that follow. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(screen.getByRole(role, {name}));
  await advanceTime(SETTLE_DURATION_MS);
}

/** Replaces a field's text, and waits for the requests and renders that follow. */
export async function enterText(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await advanceTime(SETTLE_DURATION_MS);
}
