import { extractSearchText } from './extractSearchText';
import { normalizeText } from '../text/normalizeText';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 1000;

type QueryStatus = 'empty' | 'tooShort' | 'tooLong' | 'valid';

/** Marks, punctuation and the number of a pasted ayah do not count towards the minimum length. */
export function getQueryStatus(query: string): QueryStatus {
  if (query.length > MAX_QUERY_LENGTH) return 'tooLong';
  if (query.trim() === '') return 'empty';
  return normalizeText(extractSearchText(query)).length < MIN_QUERY_LENGTH ? 'tooShort' : 'valid';
}
