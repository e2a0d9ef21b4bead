import { jest } from '@jest/globals';
import type BackgroundFetch from 'react-native-background-fetch';

type Library = typeof BackgroundFetch;

const finished: (string | undefined)[] = [];
let headless: Parameters<Library['registerHeadlessTask']>[0];

const library: Pick<Library, 'configure' | 'registerHeadlessTask' | 'finish'> = {
  configure: async () => 2,
  registerHeadlessTask: (task) => void (headless = task),
  finish: (taskId) => void finished.push(taskId),
};

/** Does what the system does to an app that is not running, and lists the finished tasks. */
async function wake() {
  await headless({ taskId: 'react-native-background-fetch', timeout: false });
  return finished.splice(0);
}

jest.doMock('react-native-background-fetch', () => ({ __esModule: true, default: library, wake }));
