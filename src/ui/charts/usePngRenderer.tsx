import { fromBase64 } from '@exodus/bytes/base64.js';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import type { Drawing } from '../../domain/charts/shapes';
import { DrawingView } from './DrawingView';

type PixelSize = { widthPx: number; heightPx: number };
type RenderRequest = PixelSize & { drawing: Drawing; resolve: (base64?: string) => void };

/** Lets the native views mount before they are drawn. */
const MOUNT_DELAY_MS = 100;
/** After some native errors, `toDataURL` never calls back. */
const RENDER_TIMEOUT_MS = 30_000;

function HiddenCanvas({ drawing, widthPx, heightPx, resolve }: RenderRequest) {
  const svgRef = useRef<Svg>(null);
  const width = Math.ceil(widthPx / PixelRatio.get());
  const height = Math.ceil(heightPx / PixelRatio.get());

  useEffect(() => {
    // iOS takes points and draws at the view's own size. Android takes pixels and scales to fit.
    const size = Platform.OS === 'ios' ? { width, height } : { width: widthPx, height: heightPx };
    const timers = [
      setTimeout(() => svgRef.current?.toDataURL(resolve, size), MOUNT_DELAY_MS),
      setTimeout(() => resolve(), RENDER_TIMEOUT_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [resolve, width, height, widthPx, heightPx]);

  return (
    <View aria-hidden collapsable={false} style={styles.clip}>
      <View style={{ width, height }}>
        <DrawingView ref={svgRef} drawing={drawing} width={width} height={height} />
      </View>
    </View>
  );
}

/** The caller renders `pngCanvas`. `renderPng` resolves to `null` if the platform fails to draw. */
export function usePngRenderer() {
  const [request, setRequest] = useState<RenderRequest | null>(null);

  async function renderPng(drawing: Drawing, size: PixelSize): Promise<Uint8Array | null> {
    const base64 = await new Promise<string | undefined>((resolve) =>
      setRequest({ ...size, drawing, resolve }),
    );
    setRequest(null);
    return base64 ? fromBase64(base64) : null;
  }

  return { renderPng, pngCanvas: request && <HiddenCanvas {...request} /> };
}

const styles = StyleSheet.create({
  // Android exports a view only after it has drawn it, so one point of it stays on the screen.
  clip: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    opacity: 0.01,
    overflow: 'hidden',
  },
});
