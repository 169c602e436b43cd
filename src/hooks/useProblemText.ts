import { useTranslation } from 'react-i18next';
import { firstNonAscii, type InputProblem } from '../../domain/actions/inputs';
import { NATIONAL_DIGITS } from '../../domain/phone';

/** Characters that look just like an allowed one, or like nothing at all. */
const LOOKALIKES = [
  [/[\u2018-\u201f\u00b4]/, 'curlyQuote'],
  [/[\u2010-\u2015\u2212]/, 'longDash'],
  [/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/, 'invisible'],
] as const;

/** Words a form schema's problem with the value that caused it. */
export const useProblemText = () => {
  const { t } = useTranslation();
  return (problem: string | undefined, value = ''): string | undefined => {
    const character = firstNonAscii(value) ?? '';
    const lookalike = LOOKALIKES.find(([pattern]) => pattern.test(character));
    if (problem === 'not-ascii' && lookalike) {
      return t(`characters.${lookalike[1]}`, { character });
    }
    return (
      problem &&
      t(`problems.${problem as InputProblem}`, {
        character,
        ...NATIONAL_DIGITS,
      })
    );
  };
};
