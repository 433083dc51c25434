import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import SignaturePad from 'signature_pad';

import type { PadProps } from './Pad';
import { PEN } from './pen';

export function Pad({ ref, onDraw }: PadProps) {
  const element = useRef<HTMLCanvasElement>(null);
  const current = useRef<SignaturePad>(null);
  const report = useEffectEvent(onDraw);
  useImperativeHandle(ref, () => ({ clear: () => current.current?.clear() }));

  useEffect(() => {
    const canvas = element.current;
    if (!canvas) return;
    const pad = (current.current = new SignaturePad(canvas, PEN));
    pad.addEventListener('endStroke', () => report(pad.toDataURL()));
    // Sizing a canvas wipes it.
    const sizes = new ResizeObserver(() => {
      canvas.width = canvas.clientWidth * devicePixelRatio;
      canvas.height = canvas.clientHeight * devicePixelRatio;
      canvas.getContext('2d')?.scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    sizes.observe(canvas);
    return () => {
      sizes.disconnect();
      pad.off();
    };
  }, []);

  return <canvas ref={element} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
