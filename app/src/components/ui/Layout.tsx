import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: FlexAlignType;
  /** Take the room left in the parent. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, grow, style, ...rest }: LayoutProps) {
  const layout = { gap: gap === 'none' ? 0 : SPACE[gap], alignItems: align };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

interface RowProps extends LayoutProps {
  /** Push the children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...rest }: RowProps) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[
        { flexDirection: 'row' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}
