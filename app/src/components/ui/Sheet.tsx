import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SLIDE_MS } from '../../constants/theme';
import { useIsInFront } from '../../hooks/useIsInFront';
import { SheetPanel } from '../gestures';
import type { SheetProps } from '../gestures/SheetPanel';
import { Button } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

/** A bottom sheet as tall as its content, which is mounted afresh each time it opens. */
export function Sheet(props: SheetProps) {
  const isOpen = useIsInFront() && props.isOpen;
  // All sheets are siblings in the portal's host, so their keys must differ.
  const id = useId();
  const [shown, setShown] = useState({ isOpen: false, isMounted: false, openings: 0 });
  if (isOpen !== shown.isOpen) {
    setShown({ isOpen, isMounted: true, openings: shown.openings + Number(isOpen) });
  }
  useEffect(() => {
    if (isOpen) return;
    const unmount = (): void =>
      setShown((now) => (now.isMounted ? { ...now, isMounted: false } : now));
    const timer = setTimeout(unmount, SLIDE_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return shown.isMounted ? (
    <Portal>
      <SheetPanel key={`${id}${shown.openings}`} {...props} isOpen={isOpen} />
    </Portal>
  ) : null;
}

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): unknown;
  destructive?: boolean;
}

/** Asks before an action that needs no second factor. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  const { message, confirmLabel, cancelLabel, onConfirm, destructive, children, ...sheet } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {message ? <Text tone="subtle">{message}</Text> : null}
      {children}
      <Stack gap="xs">
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={sheet.busy}
          onPress={onConfirm}
        />
        <Button
          variant="quiet"
          label={cancelLabel ?? t('common.notNow')}
          disabled={sheet.busy}
          onPress={sheet.onClose}
        />
      </Stack>
    </Sheet>
  );
}
