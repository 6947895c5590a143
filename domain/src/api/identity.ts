import { defineCalls } from './call';

export const identityCalls = defineCalls({});
