import { useEffect, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { currentPrompt } from '@/utils/prompts';
import { resumeToast } from '@/utils/toast';

import { PromptHost } from './PromptHost';
import { MostTextScale } from './Text';

interface Props {
  label: string;
  onClose: () => unknown;
  children: ReactNode;
}

/** The layer under every dialog and sheet. It is open while it is mounted. */
export function Overlay({ label, onClose, children }: Props) {
  useEffect(() => resumeToast, []);

  // Inside a modal, Android's back button comes here and not to BackHandler.
  function back() {
    const prompt = currentPrompt();
    if (prompt) prompt.answer(null);
    else onClose();
  }

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={back}>
      <GestureHandlerRootView>
        {/* It may have been opened from a bar. */}
        <MostTextScale value={Infinity}>
          <PromptHost>{children}</PromptHost>
        </MostTextScale>
      </GestureHandlerRootView>
    </Modal>
  );
}
