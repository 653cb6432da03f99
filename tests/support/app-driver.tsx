import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/app/app';
import { FakeDateTimePicker } from '../../dev/fakes/fake-date-time-picker';

/** Enough for a chain of a mutation, a refetch and the effects that they cause. */
const FLUSH_ROUND_COUNT = 4;

export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(2));
  }
}

/** Starts the whole app as a new process would. Calling it again with the same dependencies is a restart. */
export async function launchApp(dependencies, openDatabase = async () => dependencies.database) {
  await cleanupAsync();
  jest.requireMock('zustand').resetStores();
  render(<App capabilities={{ ...dependencies, DateTimePicker: FakeDateTimePicker }} openDatabase={openDatabase} />);
  await flushUpdates();
}

/** Presses the last match, because a sheet is rendered after the screen that it covers. */
export async function pressElement(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressElement('button', name);
}

export function openTab(name: string) {
  return pressElement('tab', name);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function setSwitch(name: string, value: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', value);
  await flushUpdates();
}

/** Lets time pass with the app in the foreground. */
export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await flushUpdates();
}

export async function setAppState(status: 'active' | 'inactive' | 'background') {
  AppState.currentState = status;
  act(() => [...AppState.listeners].forEach(listener => listener(status)));
  await flushUpdates();
}

/** Copies `text` and adds it through "Paste alert" on the Events tab. */
export async function pasteAlert({ clipboard }, text: string) {
  await clipboard.writeText(text);
  await openTab('Events');
  await pressButton('Paste alert');
  await pressButton('Add to history');
}
