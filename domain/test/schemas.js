/** Returns the message of the first issue, or undefined when `input` is valid. */
export function getErrorMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}
