jest.mock('@sayem314/react-native-keep-awake', () => {
  const display = { keptAwake: false };
  return {
    display,
    activateKeepAwake: () => void (display.keptAwake = true),
    deactivateKeepAwake: () => void (display.keptAwake = false),
  };
});
