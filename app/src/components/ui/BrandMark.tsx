import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Path } from 'react-native-svg';
import { LOGO } from '../../constants/logo';

export function BrandMark({ size = 72 }: { size?: number }) {
  return (
    <LinearGradient
      aria-hidden
      colors={LOGO.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        <Path
          d={LOGO.path}
          fill="none"
          stroke="white"
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </LinearGradient>
  );
}
