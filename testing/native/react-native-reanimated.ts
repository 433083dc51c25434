module.exports = {
  ...jest.requireActual<object>('react-native-reanimated/mock'),
  __esModule: true,
  useReducedMotion: () => false,
};
