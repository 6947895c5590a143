import { BRAND } from '@wealth/domain/brand';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { BrandMark, Icon, Row, Stack, Text } from '../../components/ui';
import { COLUMN, CORNER, SPACE } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/theme';

/** A climb with its dips, on a 100 by 100 box, passing through each of the goals. */
const CLIMB =
  'M0 94 C8 94 12 87 20 88 S30 81 38 78 S52 83 59 74 S67 61 73 59 S81 54 85 38 S88 20 91 16 S97 8 100 4';
const GOALS = [
  { icon: 'home', left: '38%', top: '78%' },
  { icon: 'school', left: '73%', top: '59%' },
  { icon: 'sunny', left: '91%', top: '16%' },
] as const;
const MARKER = 34;

function Climb() {
  const styles = useStyles();
  const { colors } = useTheme();
  // On a phone it runs from edge to edge; on a wide screen it keeps to the column.
  const overhang = useWindowDimensions().width < COLUMN.maxWidth ? -SPACE.lg : 0;
  return (
    <View aria-hidden style={[styles.climb, { left: overhang, right: overhang }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="under" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.actionFill} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.actionFill} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${CLIMB} V100 H0 Z`} fill="url(#under)" />
        <Path
          d={CLIMB}
          fill="none"
          stroke={colors.action}
          strokeWidth={2}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      {GOALS.map(({ icon, ...place }) => (
        <View key={icon} style={[styles.marker, place]}>
          <Icon name={icon} size={16} tone="action" />
        </View>
      ))}
    </View>
  );
}

export function WelcomeHero() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.hero}>
      <Climb />
      <Row gap="md">
        <BrandMark size={44} />
        <Text variant="title">{BRAND.shortName}</Text>
      </Row>
      <Text variant="display" role="heading" aria-level={1}>
        {t('auth.welcome.headline')}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: { paddingBottom: 76 },
  climb: { position: 'absolute', bottom: 0, height: 170 },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    margin: -MARKER / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: 1.5,
    borderColor: colors.action,
    backgroundColor: colors.card,
  },
}));
