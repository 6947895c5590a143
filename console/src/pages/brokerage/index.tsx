import type { ConsolePage } from '../../layout/pages';

export const brokeragePages: ConsolePage[] = [];
