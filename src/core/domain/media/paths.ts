export const DOWNLOADS_DIRECTORY_NAME = 'downloads';
