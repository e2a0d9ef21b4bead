// Mounting a real chart under Jest takes most of a minute. The browser tests check what is drawn.
jest.mock('victory-native', () => ({ CartesianChart: () => null }));
jest.mock('@shopify/react-native-skia', () => ({}));
