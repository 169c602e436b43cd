import type { z } from 'zod/v3';
import { invalid } from './refusal';

// Far beyond any action's own limits. A schema describes every fault it finds,
// so a list of millions would use up the memory before it was refused.
const MOST_VALUES = 200_000;
const DEEPEST = 10;

const boundedAndWellFormed = (data: unknown): unknown => {
  let values = 0;
  const visit = (value: unknown, depth: number): unknown => {
    values += 1;
    if (values > MOST_VALUES || depth > DEEPEST) {
      throw invalid('input', 'it is too large');
    }
    if (typeof value === 'string') {
      // Half an emoji is not UTF-8, and fails the whole commit in Firestore.
      return value.replace(/\p{Surrogate}/gu, '\ufffd');
    }
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    return Array.isArray(value)
      ? value.map(item => visit(item, depth + 1))
      : Object.fromEntries(
          Object.entries(value).map(([key, item]) => [
            key,
            visit(item, depth + 1),
          ]),
        );
  };
  return visit(data, 0);
};

export const parseInput = <Schema extends z.ZodTypeAny>(
  schema: Schema,
  data: unknown,
): z.output<Schema> => {
  const parsed = schema.safeParse(boundedAndWellFormed(data ?? {}));
  if (parsed.success) {
    return parsed.data;
  }
  const [issue] = parsed.error.issues;
  throw invalid(issue?.path.join('.') || 'input', issue?.message ?? '');
};
