import { type ReactElement, type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Size } from '../../../utils/common/geometry';

interface MeasuredViewProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  children: (size: Size) => ReactNode;
}

/** Renders `children` once the view's size is known. The size must not depend on them. */
export function MeasuredView({ children, ...viewProps }: MeasuredViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden view reports an empty layout.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
