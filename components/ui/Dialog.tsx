import { confirmDiscard } from '@/utils/confirmDiscard';

import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { Overlay } from './Overlay';

interface Props extends DialogPanelProps {
  /** Asks before closing. */
  unsaved?: boolean;
}

export function Dialog({ unsaved, onClose, ...panel }: Props) {
  async function close() {
    if (!unsaved || (await confirmDiscard())) onClose();
  }
  return (
    <Overlay label={panel.title} onClose={close}>
      <DialogPanel {...panel} onClose={close} />
    </Overlay>
  );
}
