import type { ViewProps } from 'react-native';
import Animated, {
  css,
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { FADE_DURATION_MS, INSET } from '@/constants/theme';

function createFade(translateY: number): CSSAnimationProperties {
  return {
    animationName: css.keyframes({ from: { opacity: 0, transform: [{ translateY }] } }),
    animationDuration: FADE_DURATION_MS,
  };
}

const FADES = { above: createFade(-INSET), below: createFade(INSET) };

type Props = ViewProps & { from: keyof typeof FADES };

export function FadeIn({ from, style, ...props }: Props) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && FADES[from]]} {...props} />;
}
