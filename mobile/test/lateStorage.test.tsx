import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import fixture from './fixtures/saveFormat1.json';
import { reply } from './reply';

const savedData = (name) => JSON.parse(fixture[`space-visitors/${name}`]).data;

async function pass(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

test('storage that is read 2 s late, while the sky and the store answer at once, loses nothing', async () => {
  await AsyncStorage.multiSet(Object.entries(fixture));
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(async (key) => {
    const text = await getItem(key);
    if (key.includes('progress')) await new Promise((done) => setTimeout(done, 2000));
    return text;
  });
  const sky = savedData('sky');
  global.fetch = async (url) => reply({ ...sky, day: { ...sky.day, date: url.slice(-10) } });

  renderRouter('./src/app', { initialUrl: '/library' });
  await pass(1900);
  expect(screen.queryByTestId('library-screen')).toBeNull();
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();

  await pass(1000);
  expect(await screen.findByLabelText('Juno the Fox, 2 of 5 chapters open, 1 finished, Half read')).toBeTruthy();
  await pass(10_000);
  const { data } = JSON.parse(await getItem('space-visitors/progress'));
  const { metAt, unfiled, ...unchanged } = savedData('progress');
  expect(data).toMatchObject({ ...unchanged, heroCaughtAt: metAt });
  expect([unfiled.length, data.pendingEntries.length]).toEqual([1, 0]);
  expect(JSON.parse(await getItem('space-visitors/sky')).data.day.date).not.toBe(sky.day.date);
});
