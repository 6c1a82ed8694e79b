import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useLayoutEffect, useRef, useSyncExternalStore } from 'react';

import { useOverlayController, type OverlayContent, type OverlayHandle } from './overlayContext';

/** Unlike `useIsFocused`, this also works outside a screen. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removers = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation]
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Renders `children` in the OverlayHost. They mount on each opening and keep their last props while closing. */
export function Overlay({
  isVisible,
  children,
  ...content
}: Omit<OverlayContent, 'isSuspended'> & { isVisible: boolean }) {
  const { createOverlay } = useOverlayController();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isSuspended = !useIsScreenFocused();
  const handle = useRef<OverlayHandle>(undefined);

  useLayoutEffect(() => {
    handle.current = isVisible ? createOverlay() : undefined;
    return handle.current?.close;
  }, [createOverlay, isVisible]);

  useLayoutEffect(() => {
    handle.current?.update({
      ...content,
      isSuspended,
      children: (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      ),
    });
  });

  return null;
}
