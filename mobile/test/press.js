import { act, fireEvent, screen } from 'expo-router/testing-library';

// The router's test kit swaps in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useFrameCallback = () => ({ setActive() {} });

/** Long enough for a pause in taps to end. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(900));

export async function press(testID) {
  await settle();
  fireEvent.press(await screen.findByTestId(testID));
  await settle();
}
