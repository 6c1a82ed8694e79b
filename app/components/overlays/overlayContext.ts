import { createContext, useContext, type ReactNode } from 'react';

export interface OverlayContent {
  placement: 'bottom' | 'center';
  children: ReactNode;
  /** True while another screen covers the screen that opened the overlay. */
  isSuspended: boolean;
  /** Called for the backdrop and the Android back button. */
  onClose: () => void;
}

export interface OverlayHandle {
  update: (content: OverlayContent) => void;
  close: () => void;
}

export interface OverlayController {
  /** The overlay appears with the handle's first update. */
  createOverlay: () => OverlayHandle;
  showToast: (message: string, tone?: 'success' | 'danger' | 'info') => void;
}

export const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlayController(): OverlayController {
  const controller = useContext(OverlayContext);
  if (!controller) {
    throw new Error('OverlayContext is null: sheets, dialogs and toasts must be rendered inside <OverlayHost>');
  }
  return controller;
}

export function useToast(): OverlayController['showToast'] {
  return useOverlayController().showToast;
}
