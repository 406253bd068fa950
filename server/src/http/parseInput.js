import { z } from 'zod';
import { HttpError } from './errors.js';

const MAX_REPORTED_ISSUES = 20;
const { localeError } = z.locales.en();

// Messages set in a schema name their field. Zod's own do not, so they get the field's path.
function formatDefaultIssue(issue) {
  return `${issue.path?.join('.') || 'body'}: ${localeError(issue)}`;
}

/** Returns the parsed input, or throws a 400 with a message per field in `details.fieldErrors`. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: formatDefaultIssue });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  const fieldErrors = {};
  for (const issue of issues) fieldErrors[issue.path.join('.')] ??= issue.message;
  throw new HttpError(400, 'invalid_input', issues[0].message, { fieldErrors });
}

/** Reads a query parameter such as `?confirm=true`. */
export function parseQueryFlag(request, name) {
  return parseInput(z.object({ [name]: z.stringbool().default(false) }), request.query)[name];
}
