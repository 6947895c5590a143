import { defineCalls } from './call';

export const trackingCalls = defineCalls({});
