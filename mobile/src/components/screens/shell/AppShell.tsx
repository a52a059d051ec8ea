import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FingerRoot } from '@/components/common/FingerArea';
import { TapPause } from '@/components/common/TapPause';
import { COLOURS } from '@/constants/theme';
import { hideSplash } from '@/services/splash';
import { keepMovesFromReact } from '@/services/touch/keepMovesFromReact';
import { scrollBesideThumb } from '@/services/touch/scrollBesideThumb';
import { readSave, useLaunch } from '@/store/launch';
import { SaveTrouble } from './components/SaveTrouble';
import { Screens } from './components/Screens';
import { UnsavedNotice } from './components/UnsavedNotice';
import { loadWhileOnline } from './loadTheRest';

export function AppShell(): ReactElement | null {
  const launch = useLaunch();
  useLayoutEffect(() => {
    if (launch === 'reading') void readSave();
    else hideSplash();
  }, [launch]);
  useEffect(() => loadWhileOnline(), []);
  useEffect(() => keepMovesFromReact(), []);
  useEffect(() => scrollBesideThumb(), []);

  if (launch === 'reading') return null;
  return (
    <FingerRoot role="main" style={styles.app}>
      <StatusBar style="light" />
      {launch === 'ready' ? <Screens /> : <SaveTrouble isNewer={launch === 'newer-save'} />}
      <UnsavedNotice />
      <TapPause />
    </FingerRoot>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: COLOURS.skyTop },
});
