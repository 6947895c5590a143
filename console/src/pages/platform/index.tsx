import type { ConsolePage } from '../../layout/pages';

export const platformPages: ConsolePage[] = [];
