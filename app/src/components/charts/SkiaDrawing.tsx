import { Canvas, DashPathEffect, LinearGradient, Path } from '@shopify/react-native-skia';
import type { DrawingProps } from './shapes';

export default function SkiaDrawing({ shapes, width, height }: DrawingProps) {
  return (
    <Canvas style={{ width, height }}>
      {shapes.map(({ path, color, strokeWidth, dashed, opacity = 1, fades }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          opacity={opacity}
          style={strokeWidth ? 'stroke' : 'fill'}
          strokeWidth={strokeWidth ?? 0}
          strokeCap="round"
          strokeJoin="round"
        >
          {dashed && <DashPathEffect intervals={[4, 5]} />}
          {fades && (
            <LinearGradient
              start={{ x: 0, y: 0 }}
              end={{ x: 0, y: height }}
              colors={[color, `${color}00`]}
            />
          )}
        </Path>
      ))}
    </Canvas>
  );
}
