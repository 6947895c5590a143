import { defineCalls } from './call';

export const cashCalls = defineCalls({});
