import { createDateRangeSchema, idSchema } from '../common/index.js';

export const absenceInputSchema = createDateRangeSchema({ id: idSchema.optional() });
