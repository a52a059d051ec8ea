import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { PixelRatio } from 'react-native';
import { Drawing } from '@/components/common/Drawing';
import { press, settle } from './press';

test('on a large tablet no drawing on the Radar is a bitmap over 2,048 pixels wide', async () => {
  global.fetch = () => Promise.reject(new Error('offline'));
  renderRouter('./src/app', { initialUrl: '/radar' });
  await press('guide-skip');
  fireEvent(screen.getByTestId('radar-box'), 'layout', { nativeEvent: { layout: { width: 1032, height: 1200 } } });
  await settle();
  const widths = screen.UNSAFE_getAllByType(Drawing).map(({ props }) => (props.size ?? 0) * PixelRatio.get());
  expect(Math.max(...widths)).toBe(2048);
});
