import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CORNER, SPACE, TYPE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { PillAction, type Action } from './Button';
import { Card } from './Card';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface SummaryCardProps {
  caption: string;
  figure: string;
  /** Under the figure: usually a `ChangeChip`. */
  change?: ReactNode;
  note?: string;
  actions?: Action[];
  children?: ReactNode;
}

const SIDE_ROOM = 2 * (SPACE.lg + SPACE.xl);
const DIGIT_WIDTH_EM = 0.62;

/** The card at the top of an account's screen. */
export function SummaryCard(props: SummaryCardProps) {
  const { caption, figure, change, note, actions = [], children } = props;
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const fittingSize = (width - SIDE_ROOM) / (figure.length * DIGIT_WIDTH_EM);
  return (
    <Card style={styles.card}>
      <LinearGradient
        colors={[colors.actionTint, 'rgba(59, 130, 246, 0)']}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.3, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <Stack gap="xs">
        <Text variant="label" tone="subtle">
          {caption}
        </Text>
        <Text
          variant="money"
          testID="summary-figure"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize: Math.min(TYPE.money.fontSize, fittingSize) }}
        >
          {figure}
        </Text>
        {change || note ? (
          <Row wrap>
            {change}
            {note ? (
              <Text variant="caption" tone="subtle">
                {note}
              </Text>
            ) : null}
          </Row>
        ) : null}
      </Stack>
      {children}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <PillAction key={action.label} {...action} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg, padding: SPACE.xl, borderRadius: CORNER.hero, overflow: 'hidden' },
});
