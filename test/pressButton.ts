import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button, presses it, and lets the promises that it starts settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
