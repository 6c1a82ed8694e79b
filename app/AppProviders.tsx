import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, type Metrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { useErrorMessage } from '@/api';
import { ConnectionContext, ErrorMessageContext, OverlayHost, UiProvider } from '@/components';
import { type Services, ServicesContext, useServices } from '@/context';
import { HardwareProvider } from '@/hardware';
import { resolveLanguage } from '@/lang';
import { ThemedNavigationContainer } from '@/navigation/ThemedNavigationContainer';
import { selectAuthStatus, selectSettings, useAppSelector, useIsOnline } from '@/store';
import type { AppStore } from '@/store/createAppStore';
import { selectUploadCount } from '@/store/orderQueue';

/** Lets the first frame render on a platform that measures its insets only after layout. */
const UNMEASURED_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

interface ProviderProps {
  children: ReactNode;
}

function PreferencesProvider({ children }: ProviderProps): ReactElement {
  const { locale } = useServices();
  const { appearance, language } = useAppSelector(selectSettings);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <UiProvider
      colorScheme={appearance === 'system' ? systemColorScheme : appearance}
      language={language === 'system' ? resolveLanguage(locale.getLanguageTags()[0] ?? 'zh-CN') : language}
    >
      {children}
    </UiProvider>
  );
}

function RequestStatusProvider({ children }: ProviderProps): ReactElement {
  const isOnline = useIsOnline();
  const uploadCount = useAppSelector(selectUploadCount);
  const connection = useMemo(() => ({ isOnline, uploadCount }), [isOnline, uploadCount]);
  return (
    <ConnectionContext value={connection}>
      <ErrorMessageContext value={useErrorMessage()}>{children}</ErrorMessageContext>
    </ConnectionContext>
  );
}

/** The key discards every screen and open sheet when the session ends, so none renders without its session. */
function SessionScope({ children }: ProviderProps): ReactElement | null {
  const status = useAppSelector(selectAuthStatus);
  return status === 'restoring' ? null : (
    <ThemedNavigationContainer key={status}>
      <OverlayHost>{children}</OverlayHost>
    </ThemedNavigationContainer>
  );
}

export function AppProviders({
  services,
  store,
  children,
}: ProviderProps & { services: Services; store: AppStore }): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED_METRICS}>
          <PreferencesProvider>
            <RequestStatusProvider>
              <HardwareProvider>
                <SessionScope>{children}</SessionScope>
              </HardwareProvider>
            </RequestStatusProvider>
          </PreferencesProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
