import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTime } from './device';

type Name = string | RegExp;

async function pressRole(role: string, name: Name) {
  // A dialog renders last, and its button may repeat the label of the one that opened it.
  const elements = await screen.findAllByRole(role, { name });
  fireEvent.press(elements.at(-1)!);
  await advanceTime(50);
}

export const pressButton = (name: Name) => pressRole('button', name);
export const selectChip = (name: Name) => pressRole('radio', name);
export const openTab = (name: string) =>
  pressRole(Platform.OS === 'ios' ? 'button' : 'tab', new RegExp(`^${name}(, \\d+ due)?$`));

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(50);
}

export async function selectRating(rating: number) {
  fireEvent.press(within(await screen.findByRole('adjustable')).getByText(String(rating)));
  await advanceTime(50);
}

export const getSelectedChips = () =>
  screen
    .queryAllByRole('radio', { checked: true })
    .map((chip) => within(chip).getByText(/./).props.children);
