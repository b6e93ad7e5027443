// A static text.
import { z } from 'zod';

export const labelPropsSchema = z.object({ text: z.string().max(500).default('') });
