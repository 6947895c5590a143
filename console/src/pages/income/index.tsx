import type { ConsolePage } from '../../layout/pages';

export const incomePages: ConsolePage[] = [];
