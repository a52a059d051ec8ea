import { act, render, renderHook, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Placed } from '@/components/common/Placed';
import { Orbiting } from '@/components/screens/radar/components/Orbiting';
import { Zooming } from '@/components/screens/radar/components/Zooming';
import { MOST_ZOOM, placeOnScreen } from '@/components/screens/radar/layout/radarView';
import { useRadarMotion } from '@/components/screens/radar/useRadarMotion';

jest.useFakeTimers();
jest.mock('@/hooks/useMotion', () => ({ useMotion: () => ({ isStill: false, slowdown: 1 }) }));

const RIDER = { radius: 100, angle: 1, size: 40 };

function showRider() {
  const motion = renderHook(() => useRadarMotion(false, 0)).result.current;
  render(
    <Zooming motion={motion}>
      <Orbiting name="fox" rider={RIDER} motion={motion} />
    </Zooming>,
  );
  return motion;
}

/** The transforms of the whole sky and of the rider in it. */
async function drawnAfter(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  return screen
    .UNSAFE_getAllByType(Placed)
    .map((placed) => Object.assign({}, ...getAnimatedStyle(placed.findByType('View')).transform));
}

test('a zoom moves only the sky, and a rider is drawn where a tap looks for it', async () => {
  const motion = showRider();
  motion.spin.set(2);
  const [, unzoomed] = await drawnAfter(100);
  motion.zoomIn([RIDER]);
  const [sky, rider] = await drawnAfter(1000);
  expect(sky.scale).toBe(1.5);
  expect(rider).toEqual(unzoomed);
  const { x, y } = placeOnScreen(RIDER, motion.view.get());
  expect(sky.translateX + sky.scale * rider.translateX).toBeCloseTo(x);
  expect(sky.translateY + sky.scale * rider.translateY).toBeCloseTo(y);
});

test('a rider wiggles at its own name, and comes to rest', async () => {
  const motion = showRider();
  const scaleAfter = async (ms) => (await drawnAfter(ms))[1].scale * MOST_ZOOM;
  motion.wiggle('earth');
  expect(await scaleAfter(350)).toBe(1);
  motion.wiggle('fox');
  expect(await scaleAfter(350)).toBeGreaterThan(1.2);
  expect(await scaleAfter(1000)).toBe(1);
});
