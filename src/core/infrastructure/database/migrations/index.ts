import { ADHKAR_TABLES } from './0001/adhkar';
import { DOWNLOAD_TABLES } from './0001/downloads';
import { KHATMA_TABLES } from './0001/khatma';
import { LIBRARY_TABLES } from './0001/library';
import { MISBAHA_TABLES } from './0001/misbaha';
import { PRAYER_TABLES } from './0001/prayer';
import { READING_TABLES } from './0001/reading';
import { RECITATION_TABLES } from './0001/recitation';
import { WORD_CARD_TABLES } from './0001/wordCards';

const INITIAL_SCHEMA = [
  READING_TABLES,
  LIBRARY_TABLES,
  KHATMA_TABLES,
  RECITATION_TABLES,
  WORD_CARD_TABLES,
  DOWNLOAD_TABLES,
  PRAYER_TABLES,
  ADHKAR_TABLES,
  MISBAHA_TABLES,
].join('\n');

/** A released migration never changes. Instants are epoch milliseconds, and dates are "YYYY-MM-DD". */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
