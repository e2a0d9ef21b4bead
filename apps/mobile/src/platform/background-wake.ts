import BackgroundFetch from 'react-native-background-fetch';

const EVERY_MINUTES = 240;

/** Runs `work` a few times a day, as the system allows, with or without a screen. Call it once. */
export function onBackgroundWake(work: () => Promise<unknown>): void {
  async function run(taskId: string): Promise<void> {
    // Nobody is there to tell, and the next wake or launch tries again.
    await work().catch(() => undefined);
    BackgroundFetch.finish(taskId);
  }
  const giveUp = (taskId: string): void => BackgroundFetch.finish(taskId);

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? giveUp(taskId) : run(taskId),
  );
  const options = { stopOnTerminate: false, startOnBoot: true, enableHeadless: true };
  // It rejects where the user has turned background refresh off. Launches do the work then.
  BackgroundFetch.configure({ ...options, minimumFetchInterval: EVERY_MINUTES }, run, giveUp).catch(
    () => undefined,
  );
}
