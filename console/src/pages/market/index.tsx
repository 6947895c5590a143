import type { ConsolePage } from '../../layout/pages';

export const marketPages: ConsolePage[] = [];
