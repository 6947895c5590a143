import type { ComponentProps, ReactNode } from 'react';

export interface ButtonProps extends ComponentProps<'button'> {
  children: ReactNode;
  variant?: 'primary' | 'secondary' | 'danger' | 'quiet';
  busy?: boolean;
}

export function Button({ variant = 'secondary', busy, onClick, ...rest }: ButtonProps) {
  return (
    <button
      type="button"
      className={`button ${variant}`}
      // A disabled button would lose the keyboard's focus.
      aria-disabled={busy || undefined}
      onClick={busy ? (event) => event.preventDefault() : onClick}
      {...rest}
    />
  );
}
