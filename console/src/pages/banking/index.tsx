import type { ConsolePage } from '../../layout/pages';

export const bankingPages: ConsolePage[] = [];
