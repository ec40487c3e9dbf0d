import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '../constants/fonts';
import { loadWallet } from '../services/wallet-lifecycle';
import { usePendingLinkStore } from '../stores/pending-link-store';
import { useSettingsStore } from '../stores/settings-store';

/** Loads the fonts and the stored state behind the splash screen. Returns true once both are ready. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateLoaded, setIsStateLoaded] = useState(false);
  const [stateError, setStateError] = useState<Error>();
  const isReady = isStateLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    Promise.all([
      useSettingsStore.persist.rehydrate(),
      usePendingLinkStore.persist.rehydrate(),
      loadWallet(),
    ]).then(() => setIsStateLoaded(true), setStateError);
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (stateError) throw stateError;
  return isReady;
}
