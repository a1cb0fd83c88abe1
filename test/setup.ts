import {setUpTests} from 'react-native-reanimated';

setUpTests();

/** Every test starts at this time, on fake timers. */
const START_TIME = new Date('2027-01-27T12:00:00Z');

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME});
});

afterEach(() => {
  jest.clearAllTimers();
});
