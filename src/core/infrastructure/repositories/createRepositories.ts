import { BackupRepository } from './BackupRepository';
import { BookmarkRepository } from './BookmarkRepository';
import { CityRepository } from './CityRepository';
import { DhikrProgressRepository } from './DhikrProgressRepository';
import { DownloadRepository } from './DownloadRepository';
import { HisnRepository } from './HisnRepository';
import { KhatmaPlanRepository } from './KhatmaPlanRepository';
import { MisbahaRepository } from './MisbahaRepository';
import { PrayerSettingsRepository } from './PrayerSettingsRepository';
import { QuranRepository } from './QuranRepository';
import { ReadingPositionRepository } from './ReadingPositionRepository';
import { RecitationIndexRepository } from './RecitationIndexRepository';
import { RecitationSessionRepository } from './RecitationSessionRepository';
import { ReflectionRepository } from './ReflectionRepository';
import { RibbonRepository } from './RibbonRepository';
import { SearchRepository } from './SearchRepository';
import { WordCardRepository } from './WordCardRepository';
import type { Databases } from '../database/createDatabases';

export interface Repositories {
  quran: QuranRepository;
  search: SearchRepository;
  recitationIndex: RecitationIndexRepository;
  hisn: HisnRepository;
  cities: CityRepository;
  readingPosition: ReadingPositionRepository;
  bookmarks: BookmarkRepository;
  reflections: ReflectionRepository;
  ribbons: RibbonRepository;
  khatmaPlans: KhatmaPlanRepository;
  recitationSessions: RecitationSessionRepository;
  wordCards: WordCardRepository;
  downloads: DownloadRepository;
  prayerSettings: PrayerSettingsRepository;
  dhikrProgress: DhikrProgressRepository;
  misbaha: MisbahaRepository;
  backup: BackupRepository;
}

export function createRepositories({ user, content }: Databases): Repositories {
  return {
    quran: new QuranRepository(content),
    search: new SearchRepository(content),
    recitationIndex: new RecitationIndexRepository(content),
    hisn: new HisnRepository(content),
    cities: new CityRepository(content),
    readingPosition: new ReadingPositionRepository(user),
    bookmarks: new BookmarkRepository(user),
    reflections: new ReflectionRepository(user),
    ribbons: new RibbonRepository(user),
    khatmaPlans: new KhatmaPlanRepository(user),
    recitationSessions: new RecitationSessionRepository(user),
    wordCards: new WordCardRepository(user),
    downloads: new DownloadRepository(user),
    prayerSettings: new PrayerSettingsRepository(user),
    dhikrProgress: new DhikrProgressRepository(user),
    misbaha: new MisbahaRepository(user),
    backup: new BackupRepository(user),
  };
}
