import type { SecondFactor } from '@wealth/domain/api/fields';
import type { ReactNode } from 'react';
import { create } from 'zustand';

/** What the confirming sheet says about the action. */
export interface Confirmation {
  title: string;
  message?: string;
  /** Shown above the code, usually a card of `DetailRow`s. */
  summary?: ReactNode;
  actionLabel?: string;
}

export interface SecondFactorPrompt extends Partial<Confirmation> {
  /** Resolves to a message when the factor itself was turned down and another may be tried. */
  attempt(factor: SecondFactor): Promise<string | undefined>;
  cancel(): void;
}

export const useSecondFactorPrompt = create<{ prompt?: SecondFactorPrompt; isOpen: boolean }>(
  () => ({ isOpen: false }),
);
