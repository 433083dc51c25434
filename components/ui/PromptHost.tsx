import { useEffect, useId, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { promptFor, registerPromptHost, subscribeToPrompts, type Prompt } from '@/utils/prompts';

import { Button } from './Button';
import { DialogPanel } from './DialogPanel';
import { Text } from './Text';
import { Toasts } from './Toasts';

interface Props {
  children: ReactNode;
}

function PromptPanel({ prompt: { title, message, options, cancelLabel, answer } }: { prompt: Prompt }) {
  const cancel = () => answer(null);
  useHardwareBack(cancel);
  useEffect(() => Keyboard.dismiss(), []);
  const actions = options.map(({ label, danger }, index) => {
    const last = index === options.length - 1;
    const variant = danger ? 'danger' : last ? 'main' : 'tile';
    return <Button key={label} label={label} variant={variant} onPress={() => answer(index)} />;
  });
  return (
    <View role="alertdialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
      <DialogPanel title={title} onClose={cancel} closeLabel={cancelLabel} actions={actions}>
        {message !== undefined && <Text variant="input">{message}</Text>}
      </DialogPanel>
    </View>
  );
}

/** Shows questions and toasts over its children. Each native modal needs its own, since it covers the root's. */
export function PromptHost({ children }: Props) {
  const id = useId();
  useEffect(() => registerPromptHost(id), [id]);
  const prompt = useSyncExternalStore(subscribeToPrompts, () => promptFor(id));
  return (
    <>
      <View style={styles.content} collapsable={false} aria-hidden={prompt !== undefined}>
        {children}
      </View>
      {prompt && <PromptPanel key={prompt.id} prompt={prompt} />}
      <Toasts />
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
