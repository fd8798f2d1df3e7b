import type { ViewProps } from 'react-native';

/** A phone already presses when the finger lifts. */
export const onFingerLift = (_press: () => void): ViewProps => ({});
