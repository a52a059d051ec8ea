import { useEffect, type ReactElement } from 'react';
import { NightSky } from '@/components/common/NightSky';
import { ScreensMissing } from './components/ScreensMissing';
import { loadWhatComesNext, useLaterScreens, type LaterScreens } from './loadTheRest';

/** The route of a screen that the launch does not wait for. Unlike `lazy`, it can try again, and never waits twice. */
export function laterScreen(name: keyof LaterScreens): () => ReactElement {
  return function LaterScreen() {
    const { screens, hasFailed } = useLaterScreens();
    useEffect(() => void loadWhatComesNext(), []);
    if (!screens) return hasFailed ? <ScreensMissing onRetry={loadWhatComesNext} /> : <NightSky />;
    const Screen = screens[name];
    return <Screen />;
  };
}
