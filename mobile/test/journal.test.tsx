import { SAMPLE_VISITORS } from '@space-visitors/domain';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { explorer, stores } from '@/store';
import { press, settle } from './press';

const visitors = Array.from({ length: 90 }, (_, i) => ({ ...SAMPLE_VISITORS[i % 12], id: `v${i}` }));
const cards = () => screen.queryAllByTestId(/^entry-/).map(({ props }) => props.testID);

test('the Journal draws only the cards near the screen, and one that scrolls in opens its own visitor', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  await stores.openSave();
  for (const visitor of visitors) await explorer().catchVisitor(visitor);
  explorer().endCatch();
  renderRouter('./src/app', { initialUrl: '/journal?page=visitor' });
  await screen.findByTestId('journal-list');
  await settle();
  const atFirst = cards();
  expect(atFirst.length).toBeLessThan(visitors.length / 2);

  fireEvent.scroll(screen.getByTestId('journal-list'), { nativeEvent: { contentOffset: { x: 0, y: 2500 } } });
  await settle();
  await settle();
  const scrolledIn = cards().find((card) => !atFirst.includes(card));
  await press(scrolledIn);
  expect(screen).toHavePathname(scrolledIn.replace('entry-', '/visitor/'));
});
