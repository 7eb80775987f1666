import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses the last match, which is the one in the topmost sheet if a sheet is open. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}

export function fillField(label: string, text: string) {
  return fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
}
