import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, SPACE, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles } from '../../context/theme';
import type { Action } from './Button';
import { Divider, Row, Stack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  onPress?(): unknown;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, style, ...rest }: CardProps) {
  const look = [useStyles().card, style];
  return onPress ? (
    <Tappable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

/** A card of `ListRow`s, `CopyRow`s or `Toggle`s, with a hairline between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  caption?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, caption, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack style={styles.section}>
      <Stack gap="xs">
        <Row spread>
          <Text variant="section" role="heading" aria-level={2}>
            {title}
          </Text>
          {action && (
            <Tappable onPress={action.onPress} disabled={action.disabled} style={styles.link}>
              <Text variant="label" tone={action.disabled ? 'subtle' : 'action'}>
                {action.label}
              </Text>
            </Tappable>
          )}
        </Row>
        {caption ? (
          <Text variant="caption" tone="subtle">
            {caption}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  list: { gap: 0, paddingVertical: SPACE.xs },
  section: { marginTop: SPACE.sm },
  link: {
    minHeight: TOUCH_TARGET,
    marginVertical: -SPACE.md,
    paddingLeft: SPACE.lg,
    justifyContent: 'center',
  },
}));
