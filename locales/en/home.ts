export const home = {
  greeting: 'Assalamu alaykum',
  date: '{{weekday}}, {{hijriDate}}',
  search: 'Search the Quran',
} as const;
