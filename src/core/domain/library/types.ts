import type { Preferences } from '../preferences/preferences';

export type LibrarySort = Preferences['librarySort'];

export interface ListOptions {
  sort: LibrarySort;
  offset: number;
  limit: number;
}
