import type { ReactNode } from 'react';

/** One thing for Skia to draw. */
export interface Shape {
  /** SVG path data, in the chart's own points. */
  path: string;
  color: string;
  /** Filled when absent. */
  strokeWidth?: number;
  dashed?: boolean;
  opacity?: number;
  /** The fill fades out towards the bottom. */
  fades?: boolean;
}

export interface DrawingProps {
  shapes: Shape[];
  width: number;
  height: number;
  /** Shown if Skia cannot be loaded. */
  fallback?: ReactNode;
}

export type Position = readonly [x: number, y: number];

export function linePath(positions: readonly Position[]): string {
  return positions
    .map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

export function barPath(left: number, width: number, top: number, bottom: number): string {
  const corner = Math.min(4, width / 2, bottom - top);
  const right = left + width;
  return `M${left} ${bottom}V${top + corner}Q${left} ${top} ${left + corner} ${top}H${right - corner}Q${right} ${top} ${right} ${top + corner}V${bottom}Z`;
}
