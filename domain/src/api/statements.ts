import { defineCalls } from './call';

export const statementCalls = defineCalls({});
