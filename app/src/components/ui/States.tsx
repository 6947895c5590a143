import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, type DimensionValue } from 'react-native';
import { CORNER, SPACE, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import type { Read } from '../../hooks/useRead';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { CallFailure } from '../../services/api/failure';
import { Button, type Action } from './Button';
import { IconTile, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

export function Skeleton({ height = 72, width }: { height?: number; width?: DimensionValue }) {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.6));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.25), fadeTo(0.6)]));
    if (!isStill) pulse.start();
    return pulse.stop;
  }, [opacity, isStill]);
  const shape = { height, width, borderRadius: CORNER.card, backgroundColor: colors.hairline };
  return <Animated.View style={[shape, { opacity }]} />;
}

export function Skeletons({ heights }: { heights: readonly number[] }) {
  const { t } = useTranslation();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {heights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <Stack gap="xl" style={{ paddingVertical: SPACE.xxl }}>
      <Stack gap="lg" align="center" style={{ paddingHorizontal: SPACE.lg }}>
        <IconTile name={icon} size={64} tone={tone} />
        <Stack gap="xs">
          <Text variant="section" align="center" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? (
            <Text tone="subtle" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

export function FailureState({ error, onRetry }: { error: CallFailure; onRetry(): unknown }) {
  const { t } = useTranslation();
  if (error.status === 403 || error.status === 404) {
    const icon = error.status === 403 ? 'lock-closed-outline' : 'search-outline';
    return <EmptyState icon={icon} tone="subtle" title={error.message} />;
  }
  return (
    <EmptyState
      icon={error.isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={error.isOffline ? 'caution' : 'loss'}
      title={t(error.isOffline ? 'common.offline.nothingSaved' : 'common.errors.notLoaded')}
      message={error.isOffline ? t('common.offline.willLoad') : error.message}
    >
      <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  read: Read<Data>;
  /** The heights of the blocks shown while loading. */
  skeleton?: readonly number[];
  children(data: Data): ReactNode;
}

/** Draws a read's data, and until there is some, a skeleton or the failure. */
export function Loaded<Data>({ read, skeleton = [72, 72], children }: LoadedProps<Data>) {
  if (read.data !== undefined) return children(read.data);
  if (read.error) return <FailureState error={read.error} onRetry={read.refresh} />;
  return <Skeletons heights={skeleton} />;
}
