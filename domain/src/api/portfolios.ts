import { defineCalls } from './call';

export const portfolioCalls = defineCalls({});
