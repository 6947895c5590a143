import { z } from 'zod';

// The content policy forbids eval, which zod tries as each schema is defined.
z.config({ jitless: true });
