import type { z } from 'zod/v3';

/** `active` is a subscriber who is not suspended. */
export type Access = 'anyone' | 'subscriber' | 'active' | 'staff';

export interface Action<
  Who extends Access = Access,
  Input extends z.ZodTypeAny = z.ZodTypeAny,
  Output extends z.ZodTypeAny = z.ZodTypeAny,
> {
  access: Who;
  input: Input;
  output: Output;
}

export const action = <
  Who extends Access,
  Input extends z.ZodTypeAny,
  Output extends z.ZodTypeAny,
>(
  access: Who,
  input: Input,
  output: Output,
): Action<Who, Input, Output> => ({ access, input, output });

/** What a caller sends, what the handler gets from it, and what comes back. */
export type SentTo<A extends Action> = z.input<A['input']>;
export type InputOf<A extends Action> = z.output<A['input']>;
export type OutputOf<A extends Action> = z.output<A['output']>;
