import type { ConsolePage } from '../../layout/pages';

export const cashPages: ConsolePage[] = [];
