import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { toneColours, TYPE, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'plain', align, style, ...rest }: TextProps) {
  const { ink } = toneColours(useTheme().colors, tone);
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].fontSize > 20 ? 1.3 : 2}
      style={[TYPE[variant], { color: ink, textAlign: align, flexShrink: 1 }, style]}
      {...rest}
    />
  );
}
