import { defineCalls } from './call';

export const brokerageCalls = defineCalls({});
