import { AppState } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

// uniwind needs the styles that Metro compiles from the CSS.
jest.mock('uniwind', () => ({
  Uniwind: { setTheme: jest.fn() },
  useCSSVariable: () => '#000000',
  withUniwind: component => component,
}));

// FlashList renders no rows until it has measured its layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Records every store, so that `launchApp` can reset them as a new process would.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const stores = [];
  return {
    ...zustand,
    create(initializer) {
      stores.push(zustand.create(initializer));
      return stores.at(-1);
    },
    resetStores: () => stores.forEach(store => store.setState(store.getInitialState(), true)),
  };
});

beforeEach(() => {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.listeners = listeners;
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
});
