import {format} from 'node:util';
import {setUpTests} from 'react-native-reanimated';

setUpTests();

/** Every test starts at this time, on fake timers. */
const START_TIME = new Date('2027-01-27T12:00:00Z');
// bottom-sheet looks for a native scroll view, which the test renderer does not create.
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

let consoleProblems: string[] = [];

function recordConsoleProblem(...values: unknown[]) {
  if (values[0] !== EXPECTED_WARNING) {
    consoleProblems.push(format(...values));
  }
}

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME});
  consoleProblems = [];
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleProblem);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleProblem);
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleProblems).toEqual([]);
});
