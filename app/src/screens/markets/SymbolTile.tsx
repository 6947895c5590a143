import type { InstrumentKind } from '@wealth/domain/market/markets';
import { View } from 'react-native';
import { IconTile, Text } from '../../components/ui';
import { CORNER } from '../../constants/theme';
import { themedStyles } from '../../context/theme';

/** Stands where a logo would: a company's initials, or the sign of a fund or a REIT. */
export function SymbolTile({ name, kind = 'stock' }: { name: string; kind?: InstrumentKind }) {
  const styles = useStyles();
  if (kind !== 'stock') return <IconTile name={kind === 'etf' ? 'layers' : 'business'} />;
  const [first = '', second] = name.replace(/^The /, '').match(/[\p{L}\p{N}]+/gu) ?? [];
  const isInitials = first.length <= 4 && first === first.toUpperCase();
  const hasSecondWord = second && !/^(Inc|Corp|Ltd|Limited|Company|com|s$|N$)/.test(second);
  const letters = isInitials ? first : first.charAt(0) + (hasSecondWord ? second.charAt(0) : '');
  return (
    <View aria-hidden style={styles.tile}>
      <Text
        variant={letters.length > 2 ? 'tiny' : 'strong'}
        tone="action"
        maxFontSizeMultiplier={1}
      >
        {letters.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: CORNER.control,
    backgroundColor: colors.actionTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
