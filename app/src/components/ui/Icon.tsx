import { View } from 'react-native';
import { toneColours, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { Glyph } from './Glyph';

export type IconName = keyof typeof Glyph.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'subtle' }: IconProps) {
  const { ink } = toneColours(useTheme().colors, tone);
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Glyph name={name} size={size} color={ink} />
    </View>
  );
}

/** An icon on a tinted square, to lead a row or a card. */
export function IconTile({ name, size = 40, tone = 'action' }: IconProps) {
  const { fill } = toneColours(useTheme().colors, tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}
