import { defineCalls } from './call';

export const goalCalls = defineCalls({});
