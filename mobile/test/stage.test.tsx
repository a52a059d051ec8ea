import { SAMPLE_VISITORS } from '@space-visitors/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Stage } from '@/components/screens/visitor/stage/Stage';
import '@/i18n';

jest.useFakeTimers();

const whale = {
  ...SAMPLE_VISITORS[0],
  diameterMinM: 1258,
  diameterMaxM: 1258,
  lunarDist: 183,
  speedKmh: 80_100,
  approachAt: '2027-09-23T18:00:00.000Z',
  path: { bearing: 0, clockwise: true, orbit: [1.6, 0.4, 5, 0, 0, 0] },
};
const now = { date: '2027-09-23', at: '2027-09-23T12:00:00Z' };

function show(topic, visitor = whale) {
  render(
    <GestureHandlerRootView>
      <Stage visitor={visitor} now={now} showing={{ topic, take: 0 }} label="A scene" onReplay={() => {}} />
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('stage-floor'), 'layout', { nativeEvent: { layout: { width: 360, height: 312 } } });
}
const drawn = (text) => screen.queryAllByText(text, { includeHiddenElements: true }).length;

test('each scene is drawn from the visitor’s figures', () => {
  show('size');
  expect(drawn('12')).toBe(2);
  show('distance');
  expect([drawn('180'), drawn('183')]).toEqual([1, 1]);
  show('path');
  expect(drawn('183 Moons')).toBe(1);
  show('path', { ...whale, path: undefined });
  expect(screen.queryByTestId('time-later')).toBeNull();
});

test('the race waits for the child', () => {
  show('speed');
  expect(drawn('801')).toBe(0);
  fireEvent.press(screen.getByTestId('race-start'));
  expect(drawn('801')).toBe(1);
});
