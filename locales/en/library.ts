export const library = {
  bookmarks: 'Bookmarks',
  addBookmark: 'Bookmark',
  removeBookmark: 'Remove bookmark',
  noBookmarks: 'No bookmarks',
  noBookmarksHint: 'Press and hold an ayah in the Mushaf to bookmark it.',
  openMushaf: 'Open the Mushaf',
} as const;
