import { act, fireEvent, screen } from 'expo-router/testing-library';

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** The stand-in picker has one text field, which is labelled with its format. */
async function pickValue(fieldName, format, value) {
  await pressControl('button', fieldName);
  await typeText(format, value);
  await pressControl('button', 'OK');
}

export function pickDate(fieldName, date) {
  return pickValue(fieldName, 'YYYY-MM-DD', date);
}

export function pickTime(fieldName, time) {
  return pickValue(fieldName, 'HH:mm', time);
}
