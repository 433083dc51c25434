import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { lockedWebView } from '@/utils/lockedWebView';

import { PEN } from './pen';

export interface PadHandle {
  clear: () => void;
}

export interface PadProps {
  ref: Ref<PadHandle>;
  /** What is drawn so far, as a PNG's data URL. */
  drawing: string | null;
  /** Called after each stroke. */
  onDraw: (drawing: string) => void;
}

// The library's own page has buttons, and no policy against loading things.
const page = (script: string) => `<!doctype html>
<meta http-equiv="Content-Security-Policy"
  content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>canvas { position: fixed; inset: 0; width: 100%; height: 100%; -webkit-user-select: none; }</style>
<div id="signature-pad"><canvas></canvas></div>
<script>${script}</script>`;

export function Pad({ ref, drawing, onDraw }: PadProps) {
  const canvas = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({ clear: () => canvas.current?.clearSignature() }));
  return (
    <SignatureCanvas
      {...PEN}
      ref={canvas}
      customHtml={page}
      // Drawn again if the system restarts the web view.
      dataURL={drawing ?? ''}
      onEnd={() => canvas.current?.readSignature()}
      onOK={onDraw}
      // On Android, this keeps a stroke from the scroll view around the pad.
      nestedScrollEnabled
      webviewProps={lockedWebView}
      webviewContainerStyle={styles.clear}
    />
  );
}

const styles = StyleSheet.create({ clear: { backgroundColor: 'transparent' } });
