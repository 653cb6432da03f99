import { START_TIME } from './clock';

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});
