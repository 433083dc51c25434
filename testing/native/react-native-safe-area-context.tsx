import type { ReactNode } from 'react';

/** A phone with a notch and a home bar. */
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const mock = jest.requireActual('react-native-safe-area-context/jest/mock').default;
const metrics = { ...mock.initialWindowMetrics, insets: INSETS };

const SafeAreaProvider = ({ children }: { children: ReactNode }) => (
  <mock.SafeAreaProvider initialMetrics={metrics}>{children}</mock.SafeAreaProvider>
);

module.exports = { ...mock, INSETS, SafeAreaProvider };
