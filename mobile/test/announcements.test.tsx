import { SAMPLE_VISITORS } from '@space-visitors/domain';
import tigerTwo from '@space-visitors/stories/packed/chapters/tiger-2.json';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { press, settle } from './press';
import { reply } from './reply';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  global.fetch = () => Promise.reject(new Error('offline'));
});

test("the phone's screen reader hears a catch, and a download start, fail and finish", async () => {
  renderRouter('./src/app', { initialUrl: '/radar' });
  await press('guide-skip');
  fireEvent(screen.getByTestId('visitor-row'), 'layout', { nativeEvent: { layout: { width: 360, height: 90 } } });
  fireEvent(screen.getByTestId('visitor-row'), 'contentSizeChange', 1000, 90);
  await press(`row-${SAMPLE_VISITORS.find(({ animal }) => animal === 'tiger').id}`);
  expect(announce).toHaveBeenLastCalledWith(
    expect.stringMatching(/^You caught a hero! \w+ brought you a chapter of Tavi’s book/),
  );

  let refuse;
  global.fetch = () => new Promise((_, reject) => (refuse = reject));
  act(() => router.push('/read/tiger/2'));
  await settle();
  expect(announce).toHaveBeenLastCalledWith('Your story is on its way');
  refuse(new Error('offline'));
  await settle();
  expect(announce).toHaveBeenLastCalledWith('Needs internet — try later');

  global.fetch = async () => reply(tigerTwo);
  await press('reader-retry');
  expect(announce).toHaveBeenLastCalledWith('Your story is ready');
});

test("the phone's screen reader hears a hint", async () => {
  renderRouter('./src/app', { initialUrl: '/mission/size-1' });
  await screen.findByTestId('instruction');
  const [smallest] = [1, 2, 3, 4, 5, 6].flatMap((step) => screen.queryAllByLabelText(new RegExp(`Size ${step} of 8`)));
  await press(smallest.props.testID);
  expect(announce).toHaveBeenLastCalledWith('Good try! Bigger visitors have more gold steps.');
});
