import { act, fireEvent, screen } from '@testing-library/react-native';

/** Longer than a sheet's exit animation and shorter than a toast. */
const SETTLE_TIME_MS = 250;

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getOption(name) {
  return screen.getByRole('radio', { name });
}

export function getField(label) {
  return screen.getByLabelText(label);
}

/** Returns the value of the figure whose accessibility label is "<label>: <value>". */
export function getFigure(label) {
  const { props } = screen.getByLabelText(new RegExp(`^${label}: `));
  return getLabel({ props }).slice(label.length + 2);
}

export function getFigures(...labels) {
  return labels.map(getFigure);
}

/** Replaces no-break spaces, as the testing library's text matchers do. */
export function getLabel({ props }) {
  return (props['aria-label'] ?? props.accessibilityLabel).replace(/\s/g, ' ');
}

export function listHistoryRows() {
  return screen.queryAllByHintText(/^(Edit|Ubah) /).map(getLabel);
}

async function tapElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export async function tapButton(name) {
  await tapElement(getButton(name));
}

/** Taps twice before the app can render in between. */
export async function doubleTapButton(name) {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function selectOption(name) {
  await tapElement(getOption(name));
}

export async function toggleSwitch() {
  await tapElement(screen.getByRole('switch'));
}

export async function openTab(name) {
  await tapElement(screen.getByRole(/^(tab|button)$/, { name }));
}

export function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
}

export async function recordProduction(quantity) {
  await tapButton(/^Add production/);
  fillField('Quantity', quantity);
  await tapButton('Save');
}

export async function recordSale(quantity, unitPrice) {
  await tapButton('Add sale');
  fillField('Quantity', quantity);
  fillField('Unit price', unitPrice);
  await tapButton('Save');
}

export async function recordExpense(amount, categoryName) {
  await tapButton('Add expense');
  fillField('Amount', amount);
  await selectOption(categoryName);
  await tapButton('Save');
}
