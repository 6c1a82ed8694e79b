import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OverlayContext, type OverlayController } from './overlayContext';
import { OverlayLayer, type Layer } from './OverlayLayer';
import { Toast, type ToastContent } from './Toast';

/**
 * Draws sheets, dialogs and toasts above the navigator, in the app's own window. iOS presents only one native modal
 * at a time and drops the others; these are plain views, so any number can open, close or stack in any order.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layer[]>([]);
  const [toast, setToast] = useState<ToastContent>();

  const controller = useMemo((): OverlayController => {
    let lastId = 0;
    return {
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      createOverlay() {
        const id = ++lastId;
        Keyboard.dismiss();
        return {
          update: (content) =>
            setLayers((current) =>
              [...current.filter((layer) => layer.id !== id), { id, content, isOpen: true }].sort((a, b) => a.id - b.id)
            ),
          close: () =>
            setLayers((current) => current.map((layer) => (layer.id === id ? { ...layer, isOpen: false } : layer))),
        };
      },
    };
  }, []);
  const removeLayer = useCallback(
    (id: number) => setLayers((current) => current.filter((layer) => layer.id !== id)),
    []
  );
  const hideToast = useCallback(() => setToast(undefined), []);

  const topLayer = layers.filter((layer) => layer.isOpen && !layer.content.isSuspended).pop();
  return (
    <OverlayContext value={controller}>
      <View style={styles.host}>
        <View aria-hidden={topLayer !== undefined} collapsable={false} style={styles.host}>
          {children}
        </View>
        {layers.map((layer) => (
          <OverlayLayer key={layer.id} layer={layer} isTop={layer === topLayer} onRemove={removeLayer} />
        ))}
        {toast && <Toast toast={toast} onHide={hideToast} />}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
});
