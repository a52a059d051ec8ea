import { renderRouter, screen } from 'expo-router/testing-library';
import { ScreenStackItem } from 'react-native-screens';

// The router's test kit swaps in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useFrameCallback = () => ({ setActive() {} });

test('no drag across a screen leaves it', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  renderRouter('./src/app', { initialUrl: '/' });
  await screen.findByTestId('start');
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(false);
});
