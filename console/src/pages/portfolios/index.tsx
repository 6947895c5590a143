import type { ConsolePage } from '../../layout/pages';

export const portfoliosPages: ConsolePage[] = [];
