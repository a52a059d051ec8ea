import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

// The router's test kit swaps in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useFrameCallback = () => ({ setActive() {} });

async function press(testID) {
  await act(() => jest.advanceTimersByTimeAsync(900));
  fireEvent.press(await screen.findByTestId(testID));
}

test('with no network, a child catches a hero in the practice sky, reads, and finds the hero in the Library', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  renderRouter('./src/app');
  await press('start');
  await press('guide-skip');
  expect(await screen.findByTestId('practice-badge')).toHaveTextContent('Practice sky');
  fireEvent(screen.getByTestId('radar-box'), 'layout', { nativeEvent: { layout: { width: 360, height: 400 } } });
  expect(screen.getAllByTestId(/^visitor-\d+$/)).toHaveLength(12);

  fireEvent(screen.getByTestId('visitor-row'), 'layout', { nativeEvent: { layout: { width: 360, height: 90 } } });
  fireEvent(screen.getByTestId('visitor-row'), 'contentSizeChange', 1000, 90);
  await press('row-3485806');
  expect(await screen.findByText(/brought you a chapter of Tavi’s book/)).toBeTruthy();
  await press('say-hello');
  expect(screen.getByTestId('visitor-distance')).toHaveTextContent('24.5 Moons away');
  await press('visitor-read');
  expect(await screen.findByTestId('reader-text')).toHaveTextContent('Say Cheese, Jupiter!');

  await press('back');
  await press('back');
  await press('tab-library');
  expect(await screen.findByLabelText('Tavi the Tiger, 2 of 5 chapters open, 0 finished')).toBeTruthy();
});
