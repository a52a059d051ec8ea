import { addDays, SAMPLE_VISITORS } from '@space-visitors/domain';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { now } from '@/services/clock';
import { useProgress } from '@/store';
import { press, settle } from './press';
import { reply } from './reply';

const visitors = SAMPLE_VISITORS.slice(0, 2).map((visitor) => ({ ...visitor, source: 'live' }));
const [first, second] = visitors;
const tomorrow = () => addDays(now().date, 1);
const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

async function goBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settle();
}

async function openRadar() {
  global.fetch = async () =>
    reply({
      day: { date: now().date, visitorIds: [first.id, second.id], fetchedAt: now().at, source: 'live' },
      visitors,
      coming: [{ date: tomorrow(), animals: [first.animal], visitors: [first] }],
    });
  exitApp.mockClear();
  renderRouter('./src/app', { initialUrl: '/radar' });
  await settle();
}

function layOut() {
  fireEvent(screen.getByTestId('radar-box'), 'layout', { nativeEvent: { layout: { width: 360, height: 600 } } });
  fireEvent(screen.getByTestId('visitor-row'), 'layout', { nativeEvent: { layout: { width: 360, height: 90 } } });
  fireEvent(screen.getByTestId('visitor-row'), 'contentSizeChange', 300, 90);
}

test('Back steps back through the guide, and leaves the app only from its first card', async () => {
  await openRadar();
  const card = () => screen.getByTestId('guide').props['aria-label'];
  const firstCard = card();
  await press('guide-next');
  expect(card()).not.toBe(firstCard);
  await goBack();
  expect([card(), exitApp.mock.calls.length]).toEqual([firstCard, 0]);
  await goBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
  await press('guide-skip');
});

test('Back ends a peek, a catch and the day’s report in turn, and only then leaves the app', async () => {
  await openRadar();
  layOut();
  await press(`week-day-${tomorrow()}`);
  expect(screen.getByTestId('back-to-today')).toBeTruthy();
  await goBack();
  expect(screen.queryByTestId('back-to-today')).toBeNull();

  for (const { id } of visitors) {
    layOut();
    await press(`row-${id}`);
    expect(await screen.findByTestId('say-hello')).toBeTruthy();
    await goBack();
    expect(screen).toHavePathname('/radar');
  }
  expect(useProgress.getState().caught.visitorIds).toEqual([first.id, second.id]);

  expect(screen.getByTestId('day-report')).toBeTruthy();
  await goBack();
  expect(screen.queryByTestId('day-report')).toBeNull();
  await press('tab-library');
  await goBack();
  expect(screen).toHavePathname('/radar');
  expect(exitApp).not.toHaveBeenCalled();
  await goBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
