import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE, toneColours, type Tone } from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/theme';
import { Labelled, type LabelledProps } from './FieldFrame';
import { Icon, IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  /** The colour of a chosen segment, as for Buy and Sell. */
  tone?: Tone;
  disabled?: boolean;
}

interface ChoiceProps<Value> extends LabelledProps {
  options: readonly Option<Value>[];
  /** An array makes it a multiple choice, and `onChange` then gives the option to toggle. */
  value: NoInfer<Value> | readonly NoInfer<Value>[] | null | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface ChoiceGroupProps<Value> extends ChoiceProps<Value> {
  groupStyle: StyleProp<ViewStyle>;
  optionStyle(option: Option<Value>, isChosen: boolean): StyleProp<ViewStyle>;
  renderOption(option: Option<Value>, isChosen: boolean): ReactNode;
}

type Key = string | number | boolean;

function ChoiceGroup<Value extends Key>(props: ChoiceGroupProps<Value>) {
  const { options, value, onChange, groupStyle, optionStyle, renderOption, ...labelled } = props;
  const isMultiple = Array.isArray(value);
  return (
    <Labelled {...labelled}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={props.label} style={groupStyle}>
        {options.map((option) => {
          const isChosen = isMultiple ? value.includes(option.value) : value === option.value;
          return (
            <Tappable
              key={String(option.value)}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={isChosen}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              style={[optionStyle(option, isChosen), option.disabled && { opacity: 0.5 }]}
            >
              {renderOption(option, isChosen)}
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

/** Two to five short options side by side. Its label is hidden unless `hideLabel` is false. */
export function Segmented<const Value extends Key>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <ChoiceGroup
      hideLabel
      {...props}
      groupStyle={styles.segments}
      optionStyle={({ tone = 'action' }, isChosen) => [
        styles.segment,
        isChosen && { backgroundColor: toneColours(colors, tone).fill },
      ]}
      renderOption={({ label, tone = 'action' }, isChosen) => (
        <Text variant="label" tone={isChosen ? tone : 'subtle'} align="center">
          {label}
        </Text>
      )}
    />
  );
}

/** Small options that wrap, such as quick amounts or filters. */
export function ChoiceChips<const Value extends Key>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ChoiceGroup
      {...props}
      groupStyle={styles.wrapping}
      optionStyle={(_, isChosen) => [styles.option, styles.chip, isChosen && styles.chosen]}
      renderOption={({ label, icon }, isChosen) => (
        <>
          {icon && <Icon name={icon} size={16} tone={isChosen ? 'action' : 'subtle'} />}
          <Text variant="label" tone={isChosen ? 'action' : 'plain'}>
            {label}
          </Text>
        </>
      )}
    />
  );
}

function OptionText({ label, description }: Option<Key>) {
  return (
    <>
      <Text variant="strong">{label}</Text>
      {description ? (
        <Text variant="caption" tone="subtle">
          {description}
        </Text>
      ) : null}
    </>
  );
}

/** A grid of options with icons. */
export function ChoiceTiles<const Value extends Key>(
  props: ChoiceProps<Value> & { columns?: 2 | 3 },
) {
  const styles = useStyles();
  const flexBasis = props.columns === 3 ? '30%' : '45%';
  return (
    <ChoiceGroup
      {...props}
      groupStyle={styles.wrapping}
      optionStyle={(_, isChosen) => [
        styles.option,
        styles.tile,
        { flexBasis },
        isChosen && styles.chosen,
      ]}
      renderOption={(option, isChosen) => (
        <>
          {option.icon && (
            <Icon name={option.icon} size={24} tone={isChosen ? 'action' : 'subtle'} />
          )}
          <Stack gap="none">
            <OptionText {...option} />
          </Stack>
        </>
      )}
    />
  );
}

/** Full-width options, for answers and for anything that needs a sentence. */
export function ChoiceList<const Value extends Key>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  const [on, off] = Array.isArray(props.value)
    ? (['checkbox', 'square-outline'] as const)
    : (['checkmark-circle', 'ellipse-outline'] as const);
  return (
    <ChoiceGroup
      {...props}
      groupStyle={styles.list}
      optionStyle={(_, isChosen) => [styles.option, styles.row, isChosen && styles.chosen]}
      renderOption={(option, isChosen) => (
        <>
          {option.icon && <IconTile name={option.icon} tone={option.tone} />}
          <Stack grow gap="none">
            <OptionText {...option} />
          </Stack>
          <Icon name={isChosen ? on : off} size={22} tone={isChosen ? 'action' : 'subtle'} />
        </>
      )}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  segments: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 44,
    paddingHorizontal: SPACE.xs,
    justifyContent: 'center',
    borderRadius: CORNER.control - 3,
  },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  list: { gap: SPACE.sm },
  option: {
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.action, backgroundColor: colors.actionTint },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: 44,
    minWidth: 44,
    maxWidth: '100%',
    paddingHorizontal: SPACE.md + 2,
    borderRadius: CORNER.round,
  },
  tile: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
}));
