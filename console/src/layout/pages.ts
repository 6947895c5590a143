import type { ComponentType } from 'react';

export const SECTIONS = [
  'Overview',
  'Customers',
  'Money',
  'Investing',
  'Markets',
  'Admin',
] as const;

export interface ConsolePage {
  /** Under `/console`, such as `/deposits` or `/batches/:id`. */
  path: string;
  component: ComponentType;
  /** Left out for a page that is reached only from another. */
  sidebar?: { section: (typeof SECTIONS)[number]; label: string };
}
