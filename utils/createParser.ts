import { z } from 'zod';

/** On Hermes, compiling a record's schema costs about as much as it saves in this many parses. */
const PARSES_BEFORE_COMPILING = 400;

/** Returns `schema.safeParse`, which becomes about three times as fast once it is used often. */
export function createParser<Output>(
  schema: z.ZodType<Output>,
): (value: unknown) => z.ZodSafeParseResult<Output> {
  let currentSchema = schema;
  let parseCount = 0;
  return (value) => {
    parseCount += 1;
    if (parseCount === PARSES_BEFORE_COMPILING) currentSchema = z.compile(schema);
    return currentSchema.safeParse(value);
  };
}
