/** Replaces `react-native`, adding what react-native-web lacks: the system font scale and `adjustsFontSizeToFit`. */
import { type ComponentProps, useLayoutEffect, useRef } from 'react';
import type * as ReactNative from 'react-native';
import * as web from 'react-native-web';

export * from 'react-native-web';

const fontScale = Number(localStorage.getItem('fontScale') ?? 1);

type ScalingProps = Pick<ReactNative.TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'style'>;

function scaleStyle({ allowFontScaling = true, maxFontSizeMultiplier, style }: ScalingProps): ScalingProps['style'] {
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = web.StyleSheet.flatten(style) ?? {};
  // `--fit` is inherited, so nested text shrinks with its parent.
  const scaledStyle = {
    fontSize: fontSize && `calc(${fontSize * scale}px * var(--fit, 1))`,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return [style, scaledStyle as ReactNative.TextStyle];
}

function shrinkToFit(element: HTMLElement): void {
  element.style.removeProperty('--fit');
  if (element.scrollWidth > element.clientWidth) {
    element.style.setProperty('--fit', String((element.clientWidth - 2) / element.scrollWidth));
  }
}

export function Text(props: ReactNative.TextProps) {
  const ref = useRef<ReactNative.Text & HTMLElement>(null);
  useLayoutEffect(() => {
    if (props.adjustsFontSizeToFit && ref.current) {
      shrinkToFit(ref.current);
    }
  });
  return <web.Text ref={ref} {...props} style={scaleStyle(props)} />;
}

export function TextInput(props: ComponentProps<typeof ReactNative.TextInput>) {
  return <web.TextInput {...props} style={scaleStyle(props)} />;
}

export function useWindowDimensions(): ReactNative.ScaledSize {
  return { ...web.useWindowDimensions(), fontScale };
}
