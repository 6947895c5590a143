import { defineCalls } from './call';

export const incomeCalls = defineCalls({});
