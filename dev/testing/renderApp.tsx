import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';
import type { ContextType, ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import type { RootStackParams } from '@/navigation';
import { AppNavigator } from '@/navigation/AppNavigator';

import { startAppStore, type StartedStore, type StoreOptions } from './startAppStore';

type Route = { [Name in keyof RootStackParams]: { name: Name; params?: RootStackParams[Name] } }[keyof RootStackParams];
type Navigation = NonNullable<ContextType<typeof NavigationContainerRefContext>>;

export interface RenderedApp extends StartedStore {
  user: ReturnType<typeof userEvent.setup>;
  navigation: Navigation;
}

const Stack = createNativeStackNavigator();

/** Moves the fake clock and renders what follows from it. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderInProviders(navigator: ReactElement, options: StoreOptions): Promise<RenderedApp> {
  const started = await startAppStore(options);
  let navigation!: Navigation;
  render(
    <AppProviders services={started.services} store={started.store}>
      {navigator}
      <NavigationContainerRefContext.Consumer>
        {(containerRef) => {
          navigation = containerRef as Navigation;
          return null;
        }}
      </NavigationContainerRefContext.Consumer>
    </AppProviders>
  );
  await advanceTime(50);
  return { ...started, navigation, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/** Renders the whole app and opens `route`. A tab is `{ name: 'Tabs', params: { screen: 'More' } }`. */
export async function renderApp({ route, ...options }: StoreOptions & { route?: Route } = {}): Promise<RenderedApp> {
  const app = await renderInProviders(<AppNavigator />, options);
  if (route) {
    act(() => app.navigation.dispatch(CommonActions.navigate(route.name, route.params)));
    await advanceTime(50);
  }
  return app;
}

/** Renders `element` as the only screen, under the app's providers. */
export function renderComponent(element: ReactElement, options: StoreOptions = {}): Promise<RenderedApp> {
  return renderInProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Test">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    options
  );
}
