import { createDateRangeSchema, generatedIdSchema } from '../common/index.js';

export const absenceInputSchema = createDateRangeSchema({ id: generatedIdSchema });
