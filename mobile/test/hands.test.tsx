import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { isWorkletFunction } from 'react-native-worklets';
import { Squashy } from '@/components/common/Squashy';
import { claimTap, noteStrayTap, pauseForNews, pauseTaps } from '@/store/tapPause';

jest.useFakeTimers();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
afterEach(() => wait(1000));

function showButtons(props) {
  const pressed = [];
  const labels = ['left', 'right'];
  render(
    <GestureHandlerRootView>
      {labels.map((label) => (
        <Squashy {...props} key={label} label={label} onPress={() => pressed.push(label)} />
      ))}
    </GestureHandlerRootView>,
  );
  /** Sends what the gesture library's native half sends for one finger. */
  async function touch(label, event, moved = 0) {
    const index = labels.indexOf(label);
    const { handlers } = screen.UNSAFE_getAllByType(GestureDetector)[index].props.gesture;
    const changedTouches = [{ id: 0, x: moved, y: 0, absoluteX: index * 100 + moved, absoluteY: 0 }];
    handlers[`onTouches${event}`]({ changedTouches, numberOfTouches: event === 'Up' ? 0 : 1 }, { fail() {} });
    await wait(20);
  }
  return { pressed, touch };
}

test.each([
  ['a thumb rests on another button', ['left Down', 'right Down', 'right Up', 'left Up']],
  ['a thumb comes down after the finger', ['right Down', 'left Down', 'right Up', 'left Up']],
  ['the finger before it scrolled', ['left Down', 'left Cancelled', 'right Down', 'right Up']],
])('only the tap counts when %s', async (_, touches) => {
  const { pressed, touch } = showButtons();
  for (const step of touches) await touch(...step.split(' '));
  expect(pressed).toEqual(['right']);
});

test('a slow press counts, and a long rest or a drag does not', async () => {
  const { pressed, touch } = showButtons();
  for (const [label, ms, moved] of [
    ['left', 1200, 5],
    ['right', 5000, 0],
    ['right', 0, 40],
  ]) {
    await touch(label, 'Down');
    await wait(ms);
    await touch(label, 'Move', moved);
    await touch(label, 'Up', moved);
  }
  expect(pressed).toEqual(['left']);
});

test('a button shrinks for as long as a finger is on it', async () => {
  const { touch } = showButtons();
  await touch('left', 'Down');
  expect(screen.getByLabelText('left')).toHaveStyle({ transform: [{ scale: 0.96 }] });
  await touch('left', 'Up');
  expect(screen.getByLabelText('left')).not.toHaveStyle({ transform: [{ scale: 0.96 }] });
});

test('a button in a list shrinks under a finger that stays, and not under one that scrolls', async () => {
  const { touch } = showButtons({ isInList: true });
  const isShrunk = () => StyleSheet.flatten(screen.getByLabelText('left').props.style).transform !== undefined;
  await touch('left', 'Down');
  expect(isShrunk()).toBe(false);
  await touch('left', 'Cancelled');
  await wait(200);
  expect(isShrunk()).toBe(false);
  await touch('left', 'Down');
  await wait(200);
  expect(isShrunk()).toBe(true);
  await touch('left', 'Up');
  expect(isShrunk()).toBe(false);
});

test('a screen reader’s press counts, and React Native’s own report of a touch does not count it again', () => {
  const { pressed } = showButtons();
  fireEvent.press(screen.getByLabelText('left'), { nativeEvent: { changedTouches: [{}] } });
  fireEvent.press(screen.getByLabelText('right'), { nativeEvent: {} });
  expect(pressed).toEqual(['right']);
});

test('all that a touch runs is a worklet, so that it can run on the UI thread', () => {
  showButtons();
  const { handlers } = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
  for (const event of ['Down', 'Move', 'Up', 'Cancelled']) {
    const handler = handlers[`onTouches${event}`];
    const called = Object.values(handler.__closure);
    expect(called).toHaveLength(1);
    expect([handler, ...called].map(isWorkletFunction)).toEqual([true, true]);
  }
});

test('a button makes no click of Android’s own', () => {
  showButtons();
  expect(screen.UNSAFE_getAllByType(Pressable.type)[0].props.android_disableSound).toBe(true);
});

test('a second tap on a button is dropped, and one on its neighbour is not', async () => {
  const { pressed } = showButtons();
  for (const label of ['left', 'left', 'right', 'left']) {
    fireEvent.press(screen.getByLabelText(label));
    await wait(200);
  }
  expect(pressed).toEqual(['left', 'right', 'left']);
});

test('news outlasts a shorter pause and a run of taps, but not a child who insists', async () => {
  pauseForNews();
  pauseTaps(100);
  let strays = 0;
  do {
    await wait(600);
    noteStrayTap();
  } while (++strays < 30 && !claimTap());
  expect(strays).toBe(14);
});
