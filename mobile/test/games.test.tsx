import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useProgress } from '@/store';

// The router's test kit swaps in Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useFrameCallback = () => ({ setActive() {} });

async function press(element) {
  await act(() => jest.advanceTimersByTimeAsync(900));
  fireEvent.press(element);
}

async function cardsSmallestFirst() {
  await screen.findByTestId('instruction');
  return [1, 2, 3, 4, 5, 6, 7, 8].flatMap((step) => screen.queryAllByLabelText(new RegExp(`Size ${step} of 8`)));
}

test('with no network, a child slips, gets a hint and finishes a mission', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  renderRouter('./src/app', { initialUrl: '/mission/size-1' });
  for (let round = 0; round < 3; round++) {
    const [smallest, , biggest] = await cardsSmallestFirst();
    await press(smallest);
    expect(screen.getByTestId('hint')).toHaveTextContent(/^Good try!/);
    await press(biggest);
    await press(screen.getByTestId('next-round'));
  }
  expect(await screen.findByText('Mission complete!')).toBeTruthy();
  expect(Object.keys(useProgress.getState().missionDoneAt)).toEqual(['size-1']);
});
