import type { SheetVisibility } from './BottomSheet';
import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { Overlay } from './Overlay';

export function Dialog({ isVisible, onClose, ...panelProps }: SheetVisibility & DialogPanelProps) {
  return (
    <Overlay placement="center" isVisible={isVisible} onClose={onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}
