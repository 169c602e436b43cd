import type { z } from 'zod/v3';
import {
  customerNo,
  routerSerial,
} from '../../../../domain/actions/backOffice';
import { personName } from '../../../../domain/actions/inputs';
import type { Day } from '../../../../domain/calendar';
import { limits } from '../../../../domain/limits';
import { LAST_RENEWAL_DAY } from '../../../../domain/periods';
import {
  NATIONAL_DIGITS,
  parsePhone,
  type PhoneProblem,
} from '../../../../domain/phone';
import type { Package } from '../../../../domain/records';
import { renewalDaySchema } from '../../../../domain/records/subscription';
import { startDateProblem } from '../../accounts/startDate';
import { readDate } from './dates';
import { clipped, type Reading } from './remarks';
import { isUndecodable, NOT_UTF8 } from './sheet';

export interface CellValues {
  customerNo: string;
  name: string;
  phone: string;
  package: Package;
  startDate: Day;
  renewalDay: number;
  routerSerial: string;
}

type Reader<T> = (cell: string) => Reading<T>;
export type CellReaders = { [F in keyof CellValues]: Reader<CellValues[F]> };

export const isBlank = (cell: string): boolean =>
  /^(?:\p{Pd}*|n\/a|N\/A|NaN|null|NULL)$/u.test(cell);

/** What saving a sheet can do to a cell of any column. */
export const damageOf = (cell: string): string | undefined => {
  if (isUndecodable(cell)) {
    return NOT_UTF8;
  }
  if (/[ÂÃ][\u0080-\u00bf]|â€|\p{Cc}/u.test(cell)) {
    return 'has garbled characters. Type it again and save the file as "CSV UTF-8"';
  }
  if (/^\d(?:[.,]\d+e\+?|e\+)\d+$/i.test(cell)) {
    return 'is in scientific notation, which drops digits. Format the column as text and enter the number again';
  }
  return /^#(?:N\/A|[A-Z/0]+[!?]|#+)$/.test(cell)
    ? "is a spreadsheet's error, and not a value"
    : undefined;
};

const bySchema =
  <T>(schema: z.ZodType<T>, problem: string) =>
  (cell: unknown): Reading<T> => {
    const parsed = schema.safeParse(cell);
    return parsed.success ? { value: parsed.data } : { problem };
  };

/** A whole number as a numeric format shows it, such as 81,234,567,890.00. */
const withoutNumberFormat = (cell: string): string =>
  /^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,]00?)?$/
    .exec(cell)?.[1]
    ?.replace(/\D/g, '') ?? cell;

const DIGITS_NEEDED = `${NATIONAL_DIGITS.min} to ${NATIONAL_DIGITS.max} digits follow the 0 or +62`;

const PHONE_PROBLEMS: Record<PhoneProblem, string> = {
  'phone-empty': 'holds no digits',
  'phone-not-digits': 'must be one phone number and nothing else',
  'phone-too-short': `is too short: ${DIGITS_NEEDED}`,
  'phone-too-long': `is too long: ${DIGITS_NEEDED}`,
  'phone-landline': 'is not a mobile number, which starts with 08 or +628',
  'phone-foreign': 'is not an Indonesian number',
};

const readPhone: Reader<string> = cell => {
  const parsed = parsePhone(withoutNumberFormat(cell));
  return parsed.problem
    ? { problem: PHONE_PROBLEMS[parsed.problem] }
    : { value: parsed.e164 };
};

const idsOf = (packages: Package[]): string =>
  clipped(packages.map(({ id }) => id).join(', '));

const packageReader = (packages: Package[]): Reader<Package> => {
  const spelling = (text: string) => text.toLowerCase().replace(/\s/g, '');
  const spellings = packages.map(({ id, name }) => [id, name].map(spelling));
  return cell => {
    const written = spelling(cell);
    const exact = packages.find(({ id }) => id === cell);
    const matches = exact
      ? [exact]
      : packages.filter((_, index) => spellings[index]?.includes(written));
    const [value, other] = matches;
    if (other) {
      return {
        problem: `names several packages. Use an id: ${idsOf(matches)}`,
      };
    }
    return value
      ? { value }
      : {
          problem: `is an unknown package. Use a name or id from the catalogue: ${idsOf(
            packages,
          )}`,
        };
  };
};

const startDateReader =
  (today: Day): Reader<Day> =>
  cell => {
    const reading = readDate(cell);
    const problem = reading.value && startDateProblem(reading.value, today);
    return problem
      ? { problem: `reads as ${reading.value}, which ${problem}` }
      : reading;
  };

const readCustomerNo = bySchema(
  customerNo,
  'is not a customer number. Use up to 40 letters, digits, spaces and . / - _',
);

const readRenewalDay = bySchema(
  renewalDaySchema,
  `is not a day from 1 to ${LAST_RENEWAL_DAY}`,
);

export const cellReaders = (packages: Package[], today: Day): CellReaders => ({
  // Only the .0 of a numeric export goes: dots elsewhere belong to the number.
  customerNo: cell => readCustomerNo(cell.replace(/^(\d+)[.,]00?$/, '$1')),
  name: bySchema(personName, `is over ${limits.nameLength} characters long`),
  phone: readPhone,
  package: packageReader(packages),
  startDate: startDateReader(today),
  renewalDay: cell => readRenewalDay(Number(withoutNumberFormat(cell))),
  routerSerial: bySchema(
    routerSerial,
    `is over ${routerSerial.maxLength} characters long`,
  ),
});
