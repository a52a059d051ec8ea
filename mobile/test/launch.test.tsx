import { act, renderRouter, screen } from 'expo-router/testing-library';

const loaded = (pattern) => Object.keys(require.cache).filter((path) => pattern.test(path.replaceAll('\\', '/')));
const LATER = /\/packed\/|locales\/(?!en\/)|screens\/(visitor|reader|shield|journal)\//;

test('the Title waits for no book, no other language and no later screen', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  renderRouter('./src/app');
  await screen.findByTestId('start');
  expect(loaded(LATER)).toEqual([]);

  await act(() => jest.advanceTimersByTimeAsync(4000));
  expect(loaded(/packed\/catalogue|locales\/de\/de|ReaderScreen/)).toHaveLength(3);
  expect(loaded(/packed\/chapters/)).toEqual([]);
});
