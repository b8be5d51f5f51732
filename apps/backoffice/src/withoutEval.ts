import * as z from 'zod';

// zod tries eval when a schema is made, which the page's security policy forbids and reports.
z.config({ jitless: true });
