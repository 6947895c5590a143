import type { ReactNode } from 'react';
import { CORNER, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface LabelledProps {
  label: string;
  error?: string;
  hint?: string;
  /** Only screen readers get the label. */
  hideLabel?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Labelled(props: LabelledProps & { children: ReactNode }) {
  const { label, error, hint, hideLabel, children } = props;
  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Text variant="label" tone="subtle">
          {label}
        </Text>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" tone="subtle">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  return message ? (
    <Text variant="caption" tone="loss" role="alert">
      {message}
    </Text>
  ) : null;
}

interface FieldFrameProps extends LabelledProps {
  icon?: IconName;
  isFocused: boolean;
  children: ReactNode;
}

export function FieldFrame({ icon, isFocused, children, ...labelled }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <Labelled {...labelled}>
      <Row style={[styles.box, isFocused && styles.focused, !!labelled.error && styles.invalid]}>
        {icon && <Icon name={icon} tone={isFocused ? 'action' : 'subtle'} />}
        {children}
      </Row>
    </Labelled>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 3px ${colors.actionTint}` },
  invalid: { borderColor: colors.loss },
}));
