import { defineCalls } from './call';

export const fundingCalls = defineCalls({});
