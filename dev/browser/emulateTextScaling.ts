import { createContext, type ReactNode, type Ref, use, useId, useLayoutEffect } from 'react';
import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';

/** The system text size that the previewed phone has. */
export const TextScaleContext = createContext(1);

/** What `forwardRef` returns. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function useScaledStyle({ allowFontScaling, maxFontSizeMultiplier, style }: TextProps): TextStyle {
  const scale = Math.min(use(TextScaleContext), maxFontSizeMultiplier || Infinity);
  if (allowFontScaling === false || scale === 1) return {};
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function shrinkToFit(element: HTMLElement): void {
  element.style.zoom = '';
  const { clientWidth, scrollWidth } = element;
  // Both widths are rounded to whole pixels.
  if (scrollWidth > clientWidth) element.style.zoom = String((clientWidth - 1) / (scrollWidth + 1));
}

/** Emulates `adjustsFontSizeToFit` for one line. Returns the id that the element needs. */
function useFittedElementId({ adjustsFontSizeToFit, id }: TextProps): string | undefined {
  const generatedId = useId();
  const fittedId = adjustsFontSizeToFit ? (id ?? generatedId) : undefined;
  useLayoutEffect(() => {
    const element = fittedId && document.getElementById(fittedId);
    if (element) shrinkToFit(element);
  });
  return fittedId ?? id;
}

/** Makes text obey the scaling props, which react-native-web ignores. Call before rendering. */
export function emulateTextScaling(): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const renderUnscaled = component.render;
    component.render = function ScaledText(props, ref) {
      const style = [props.style, useScaledStyle(props)];
      return renderUnscaled({ ...props, id: useFittedElementId(props), style }, ref);
    };
  }
}
