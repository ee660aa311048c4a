import type { z } from 'zod';

/** Parses the field `name` with a schema that depends on its siblings. Undefined means invalid. */
export function parseNested<Output>(
  schema: z.ZodType<Output, string>,
  [name, text]: [name: string, text: string],
  context: z.RefinementCtx,
): Output | undefined {
  const { data, error } = schema.safeParse(text);
  error?.issues.forEach(({ message }) =>
    context.addIssue({ code: 'custom', path: [name], message }),
  );
  return data;
}
