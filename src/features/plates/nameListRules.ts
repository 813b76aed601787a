import { parseNameList } from '../../domain/plates/layoutGenes';
import { NAME_RULES } from '../common/formatError';

/** react-hook-form rules for a field that holds a list of names. */
export const NAME_LIST_RULES = {
  validate(text: string): string | true {
    const outcomes = parseNameList(text).map((name) => NAME_RULES.validate(name));
    const message = outcomes.find((outcome) => outcome !== true);
    return message === undefined || `Separate the names with commas. ${message}`;
  },
};
