import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../../../constants/theme';
import { useBottomBarRegistration } from '../../../hooks/stores/useBottomBarStore';
import { MaxFontScaleContext } from '../../../hooks/ui/useMaxFontScale';

/** A view at the bottom of a screen that toasts must not cover. */
export function BottomBar(props: Omit<ViewProps, 'onLayout'>): ReactElement {
  // `useIsFocused` throws on the startup screens, which render outside the navigator.
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(() => navigation?.isFocused() ?? true);
  const [height, setHeight] = useState(0);

  useEffect(() => navigation?.addListener('focus', () => setIsFocused(true)), [navigation]);
  useEffect(() => navigation?.addListener('blur', () => setIsFocused(false)), [navigation]);
  useBottomBarRegistration(isFocused ? height : 0);

  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
    </MaxFontScaleContext>
  );
}
