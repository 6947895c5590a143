import { formatMoney, formatPercent } from '@wealth/domain/format';
import { dec, type DecimalLike } from '@wealth/domain/money';
import { CORNER, SPACE, TABULAR, toneColours, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({ label, tone = 'subtle', icon }: ChipProps) {
  const { fill } = toneColours(useTheme().colors, tone);
  // The outer row keeps the chip from stretching across a column.
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Row
        gap="xs"
        style={{
          flexShrink: 1,
          backgroundColor: fill,
          borderRadius: CORNER.control,
          paddingHorizontal: SPACE.sm,
          paddingVertical: 2,
        }}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="label" tone={tone} style={TABULAR}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

export function changeTone(change: DecimalLike | null | undefined): 'gain' | 'loss' | 'subtle' {
  const sign = dec(change ?? 0).cmp(0);
  if (sign === 0) return 'subtle';
  return sign > 0 ? 'gain' : 'loss';
}

interface ChangeChipProps {
  amount?: string | null;
  currency?: string;
  percent?: string | null;
}

const ARROWS = { gain: 'caret-up', loss: 'caret-down', subtle: undefined } as const;

/** A gain or loss, as money, a percentage or both. */
export function ChangeChip({ amount, currency, percent }: ChangeChipProps) {
  const money = amount && currency && formatMoney(amount, currency, { signed: true });
  const share = percent && formatPercent(percent, { signed: true });
  const label = money && share ? `${money} (${share})` : money || share;
  const tone = changeTone(amount ?? percent);
  return label ? <Chip label={label} tone={tone} icon={ARROWS[tone]} /> : null;
}
