import type { ReactNode } from 'react';
import { Rect, type RectProps } from 'react-native-svg';

type InsetRectProps = Omit<RectProps, 'x' | 'y'> & { width: number; height: number; inset: number };

/** A rectangle that lies `inset` inside each edge of a `width` by `height` frame. */
export function InsetRect({ width, height, inset, ...props }: InsetRectProps): ReactNode {
  return <Rect x={inset} y={inset} width={width - 2 * inset} height={height - 2 * inset} {...props} />;
}
