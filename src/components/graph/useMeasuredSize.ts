import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../mesh/layout/geometry';

/** Returns a view's size, null until it is known, and the `onLayout` handler that measures it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    // A view on a hidden screen measures zero.
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  };
  return [size, handleLayout];
}
