import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { useShield } from '@/store';

const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
const secondsUsed = () => Object.values(useShield.getState().secondsUsed);

test('the free minute waits in the background, and ends with "Come back tomorrow"', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
  renderRouter('./src/app', { initialUrl: '/shield' });
  jest.setSystemTime(new Date(2027, 0, 6, 12));

  fireEvent.press(await screen.findByTestId('shield-play'));
  fireEvent(screen.getByTestId('shield-field'), 'layout', { nativeEvent: { layout: { width: 360, height: 560 } } });
  await wait(19.5);
  expect(screen.getAllByTestId('flyer-coming').length).toBeGreaterThan(0);
  await become('background');
  await wait(300);
  await become('active');
  expect(secondsUsed()).toEqual([20]);

  fireEvent.press(screen.getByTestId('shield-play'));
  await wait(39.5);
  expect(screen.getByTestId('shield-field')).toBeTruthy();
  await wait(1);
  expect(screen.getByTestId('shield-tomorrow')).toHaveTextContent(/Come back tomorrow/);
  expect(secondsUsed()).toEqual([60]);
});
