import { defineCalls } from './call';

export const paymentCalls = defineCalls({});
