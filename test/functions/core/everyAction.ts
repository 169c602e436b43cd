import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { z } from 'zod/v3';
import { apiActions } from '../../../domain/actions/api';
import { backOfficeActions } from '../../../domain/actions/backOffice';
import type { Action } from '../../../domain/actions/declare';
import { signInActions } from '../../../domain/actions/signIn';
import type { Claims } from '../../../functions/src/core/callers';
import { newPhone, type World } from '../../support/world';

type Callable = Parameters<World['call']>[0];

const declaredIn = (actions: Record<string, Action>, callable?: Callable) =>
  Object.entries(actions).map(([name, action]) => ({
    ...action,
    name,
    send: (world: World, input: unknown, claims: Claims | null) =>
      callable
        ? world.call(callable, { action: name, input }, claims)
        : world.call(name as Callable, input, claims),
  }));

export const EVERY_ACTION = [
  ...declaredIn(signInActions),
  ...declaredIn(apiActions, 'api'),
  ...declaredIn(backOfficeActions, 'backOffice'),
];

export const newStaffMember = async ({ app }: World) => {
  const { uid } = await getAuth(app).createUser({});
  await getAuth(app).setCustomUserClaims(uid, { staff: true });
  return { uid, staff: true };
};

/** A value for each field whose type alone does not give a valid one. */
const wellFormed = (): Record<string, unknown> => ({
  phone: newPhone(),
  code: '123456',
  ssid: 'Rumah',
  lat: -6.2,
  lng: 106.8,
  packageId: 'pijar',
  refId: 'terang',
  methodId: 'va_bca',
  id: 'pijar',
  after: null,
  date: '2027-06-14',
  startDate: '2027-06-14',
  preferredDate: '2027-06-20',
  visitDate: '2027-06-20',
});

/** Inputs built from a declaration: every field filled in, once for each alternative. */
export const examplesOf = (
  schema: z.ZodTypeAny,
  known: Record<string, unknown> = {},
): any[] => {
  const first = (inner: z.ZodTypeAny) => examplesOf(inner, known)[0];
  if (schema instanceof z.ZodObject) {
    const values = { ...wellFormed(), ...known };
    const fields = Object.entries<z.ZodTypeAny>(schema.shape).map(
      ([name, field]) => [name, name in values ? values[name] : first(field)],
    );
    const example = Object.fromEntries(fields);
    return [
      example.billId && example.orderId
        ? { ...example, orderId: null }
        : example,
    ];
  }
  if (
    schema instanceof z.ZodUnion ||
    schema instanceof z.ZodDiscriminatedUnion
  ) {
    return schema.options.map(first);
  }
  if (schema instanceof z.ZodIntersection) {
    return [{ ...first(schema._def.left), ...first(schema._def.right) }];
  }
  if (schema instanceof z.ZodArray) {
    return [[first(schema.element)]];
  }
  const { innerType, schema: refined, values, value } = schema._def;
  if (innerType ?? refined) {
    return examplesOf(innerType ?? refined, known);
  }
  return [
    [values?.[0], value, true, 1, randomUUID().slice(0, 18)].find(
      candidate => schema.safeParse(candidate).success,
    ),
  ];
};

/** The example with one part replaced, for each of its parts at any depth. */
export const withEachPart = (
  example: unknown,
  replacements: (part: unknown) => unknown[],
): { path: string; input: unknown }[] => [
  ...replacements(example).map(input => ({ path: '', input })),
  ...Object.entries(typeof example === 'object' ? example ?? {} : {}).flatMap(
    ([key, part]) =>
      withEachPart(part, replacements).map(({ path, input }) => ({
        path: `.${key}${path}`,
        input: Array.isArray(example)
          ? [input]
          : { ...(example as object), [key]: input },
      })),
  ),
];
