// `wake()` does what the system does to an app that is not running, and lists the finished tasks.
jest.mock('react-native-background-fetch', () => {
  const finished = [];
  let headless;
  return {
    __esModule: true,
    default: {
      configure: async () => 2,
      registerHeadlessTask: (task) => void (headless = task),
      finish: (taskId) => void finished.push(taskId),
    },
    async wake() {
      await headless({ taskId: 'react-native-background-fetch', timeout: false });
      return finished.splice(0);
    },
  };
});
