import { defineCalls } from './call';

export const marketCalls = defineCalls({});
