// Runs FlashList's own JavaScript. Only the measuring of views is stood in for.
import { SAMPLE_VISITORS } from '@space-visitors/domain';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { View } from 'react-native';
import { explorer, stores } from '@/store';
import { press, settle } from './press';

const [LIST_HEIGHT, ROW_HEIGHT] = [400, 300];

// The list measures its frame against itself, and each row has an index.
View.prototype.measureLayout = function (_, report) {
  report(0, 0, 360, this.props.index === undefined ? LIST_HEIGHT : ROW_HEIGHT);
};

const cards = () => screen.queryAllByTestId(/^entry-/).map(({ props }) => props.testID);

test('the Journal draws only the cards near the screen, and one that scrolls in opens its own visitor', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  await stores.openSave();
  for (const visitor of SAMPLE_VISITORS) await explorer().catchVisitor(visitor);
  explorer().endCatch();
  renderRouter('./src/app', { initialUrl: '/journal?page=visitor' });
  await screen.findByTestId('journal-list');
  await settle();
  const atFirst = cards();
  expect(atFirst.length).toBeLessThan(SAMPLE_VISITORS.length);

  fireEvent.scroll(screen.getByTestId('journal-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 3 * ROW_HEIGHT },
      contentSize: { width: 360, height: 6 * ROW_HEIGHT },
      layoutMeasurement: { width: 360, height: LIST_HEIGHT },
    },
  });
  await settle();
  await settle();
  const scrolledIn = cards().find((card) => !atFirst.includes(card));
  await press(scrolledIn);
  expect(screen).toHavePathname(scrolledIn.replace('entry-', '/visitor/'));
});
