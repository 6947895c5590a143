import type { ConsolePage } from '../../layout/pages';

export const fundingPages: ConsolePage[] = [];
