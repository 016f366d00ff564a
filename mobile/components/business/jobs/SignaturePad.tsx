import { formatSvgPath, SIGNATURE_SIZE, type Point, type Stroke } from '@daycomb/core/business';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Layout';
import { FieldError, type FieldProps } from '@/components/forms/FieldRow';
import { PALETTES, RADIUS } from '@/constants/theme';
import type { SignatureCanvasProps } from '@/services/interfaces/business';
import { getServices } from '@/stores/runtime';
import { usePalette } from '@/stores/theme';

const BORDER_WIDTH = 1;

type Props = Omit<FieldProps<Stroke[]>, 'label'> &
  Pick<SignatureCanvasProps, 'canvasRef'> & {
    /** The latest strokes: several touch events can arrive before `value` is rendered again. */
    getStrokes(): Stroke[];
  };

export function SignaturePad({ value, getStrokes, onChange, error, canvasRef }: Props) {
  const { t } = useTranslation();
  const borderColor = usePalette().outline;
  const [scale, setScale] = useState(0);
  const { SignatureCanvas } = getServices();

  function toImagePoint({ x, y }: Point): Point {
    return { x: Math.round(x / scale), y: Math.round(y / scale) };
  }

  function startStroke(point: Point) {
    onChange([...getStrokes(), [toImagePoint(point)]]);
  }

  function extendStroke(point: Point) {
    const strokes = getStrokes();
    const lastStroke = strokes[strokes.length - 1] ?? [];
    onChange([...strokes.slice(0, -1), [...lastStroke, toImagePoint(point)]]);
  }

  // With no minimum distance, the pan activates before a scroll or a back swipe can.
  const drawGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(startStroke)
    .onUpdate(extendStroke);

  return (
    <Column>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={t('business.signature.pad')}
          onLayout={({ nativeEvent }) =>
            setScale((nativeEvent.layout.width - 2 * BORDER_WIDTH) / SIGNATURE_SIZE.width)
          }
          style={[styles.pad, { borderColor }]}
        >
          <View style={styles.baseline} />
          {scale > 0 && (
            <SignatureCanvas path={formatSvgPath(value)} scale={scale} canvasRef={canvasRef} />
          )}
        </View>
      </GestureDetector>
      <FieldError error={error} />
      <Button
        isCompact
        label={t('business.signature.clear')}
        disabled={value.length === 0}
        onPress={() => onChange([])}
      />
    </Column>
  );
}

// The pad is light in both themes, as the saved image is.
const styles = StyleSheet.create({
  pad: {
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    backgroundColor: PALETTES.light.solid,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  baseline: {
    position: 'absolute',
    left: '8%',
    right: '8%',
    bottom: '25%',
    height: 1,
    backgroundColor: PALETTES.light.backdrop,
  },
});
