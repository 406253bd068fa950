import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for an enabled control with this accessibility label or text. Of several, the last is on top. */
export function findControl(name) {
  return waitFor(
    () => {
      const control = screen.queryAllByLabelText(name).at(-1) ?? screen.queryAllByText(name).at(-1);
      if (!control) throw new Error(`No control is named ${name}`);
      expect(control).toBeEnabled();
      return control;
    },
    { onTimeout: appendVisibleText },
  );
}

/** Lists the text on screen, top to bottom. */
export function listVisibleTexts() {
  return screen.queryAllByText(/\S/).map((element) => [element.props.children].flat().join(''));
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
export function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

function appendVisibleText(error) {
  return new Error(`${error.message.split('\n')[0]}\nOn screen: ${listVisibleTexts().join(' | ')}`);
}

export async function pressControl(name) {
  fireEvent.press(await findControl(name));
}

export async function enterText(label, text) {
  fireEvent.changeText(await findControl(label), text);
}

export async function setSwitch(label, value) {
  fireEvent(await findControl(label), 'valueChange', value);
}

export function openTab(name) {
  return pressControl(new RegExp(`^${name} tab`));
}

/** Chooses a 'YYYY-MM-DD' date in the open calendar, which renders the months next to its value. */
export async function chooseDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  fireEvent.press(
    await screen.findByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`),
  );
}

/** Types an 'HH:mm' time into the open 24-hour time picker, and confirms it. */
export async function chooseTime(localTime) {
  const [hoursInput, minutesInput] = await screen.findAllByPlaceholderText('00');
  fireEvent.changeText(hoursInput, localTime.slice(0, 2));
  fireEvent.changeText(minutesInput, localTime.slice(3));
  await pressControl('Set time');
}

/** Waits until `text` is on screen. */
export function expectText(text) {
  return waitFor(
    () => {
      if (screen.queryAllByText(text).length === 0) throw new Error(`Expected the text ${text}`);
    },
    { onTimeout: appendVisibleText },
  );
}

/** Waits until `text` is not on screen. */
export function expectNoText(text) {
  return waitFor(
    () => {
      if (screen.queryAllByText(text).length > 0) throw new Error(`Expected no text ${text}`);
    },
    { onTimeout: appendVisibleText },
  );
}
