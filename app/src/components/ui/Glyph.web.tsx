import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

interface GlyphProps {
  name: keyof typeof codePoints;
  size: number;
  color: string;
}

/** Drawn with the cut-down font that index.html loads. */
export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <span style={{ font: `${size}px/1 Icons`, color, userSelect: 'none' }}>
      {name in codePoints && String.fromCodePoint(codePoints[name])}
    </span>
  );
}
