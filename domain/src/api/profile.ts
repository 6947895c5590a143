import { defineCalls } from './call';

export const profileCalls = defineCalls({});
