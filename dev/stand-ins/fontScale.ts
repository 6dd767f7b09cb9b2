import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type ScalableProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

/** The runtime shape of react-native-web's `Text` and `TextInput`, which `forwardRef` creates. */
type ScalableComponent = { render: ForwardRefRenderFunction<unknown, ScalableProps> };

function scaleProps(props: ScalableProps, fontScale: number): ScalableProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Simulates the system text size, which react-native-web fixes at 1: it scales `Text` and
 * `TextInput` as React Native does, and sets `fontScale` in `useWindowDimensions`.
 * Call it before the first render.
 */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;

  for (const component of [Text, TextInput] as unknown as ScalableComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props, fontScale), ref);
  }

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}
