import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { FONT_ASSETS } from '@/constants/fontAssets';
import { useBackgroundEffect } from '@/hooks/useBackgroundEffect';
import { I18N_INSTANCES, resolveLanguage } from '@/i18n/languages';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import type { Stores } from '@/store/createStores';
import { StoresContext } from '@/store/StoresContext';

interface Props {
  services: Services;
  stores: Stores;
  /** Called once fonts and preferences have loaded and `children` are shown. */
  onReady: () => void;
  children: ReactNode;
}

export function AppProviders({ services, stores, onReady, children }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const preferencesStatus = useStore(stores.preferences, (state) => state.status);
  const preferredLanguage = useStore(stores.preferences, (state) => state.preferences.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  const isReady = (areFontsLoaded || fontError !== null) && preferencesStatus !== 'loading';

  useEffect(() => {
    void stores.preferences.getState().loadPreferences();
    void stores.library.getState().loadLibrary();
    void stores.roster.getState().loadRoster();
  }, [stores]);

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  useBackgroundEffect(stores.flushWrites);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <I18nextProvider i18n={I18N_INSTANCES[resolveLanguage(preferredLanguage, deviceLanguageCodes)]}>
          {children}
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>
  );
}
