export const settings = {
  sections: {
    library: 'Library',
    worship: 'Prayer and remembrance',
    appearance: 'Appearance',
    phone: 'On this phone',
    about: 'About',
  },
  links: {
    bookmarks: 'Bookmarks',
    reflections: 'Reflections',
    ribbons: 'Ribbons',
    khatma: 'Khatma',
    words: 'My words',
    listen: 'Listen',
    search: 'Search',
    prayerSettings: 'Prayer settings',
    reminders: 'Adhkar reminders',
    qibla: 'Qibla',
    misbaha: 'Misbaha',
    widgets: 'Widgets',
    backup: 'Backup',
    storage: 'Storage',
    privacy: 'About privacy',
    credits: 'Credits',
  },
  off: 'Off',
  version: 'Version {{version}}',
  linkFailed: 'No browser could open {{address}}.',
  language: { title: 'Language', names: { en: 'English', ar: 'Arabic' } },
  theme: { title: 'Theme', names: { light: 'Light', dark: 'Dark', system: 'Match phone' } },
  textSize: {
    title: 'Text size',
    smaller: 'Smaller text',
    larger: 'Larger text',
    preview: 'Preview',
    sample: 'Menus, search results, reflections and adhkar appear at this size.',
    mushafNote:
      'The printed Mushaf page always fills the screen. Turn on the switch to read it at this size instead.',
    largeMushaf: 'Use this size in the Mushaf',
  },
  privacy: {
    headline: 'Your worship is your own',
    summary: 'No account, ads, tracking or analytics.',
    library: {
      title: 'Your library stays on this phone',
      body: 'Bookmarks, reflections, ribbons, plans and progress are stored only here. They are left out of your phone’s cloud backup, apart from the text of the widgets on iPhone.',
    },
    microphone: {
      title: 'Your voice is never recorded',
      body: 'The microphone is on only while you recite. Your words are recognised on this phone, and no audio is saved or sent.',
    },
    location: {
      title: 'Your location is not shared',
      body: 'The app uses it only to work out prayer times and the Qibla on this phone. You can choose a city instead.',
    },
    notifications: {
      title: 'Alerts come from this phone',
      body: 'The adhan and adhkar reminders are scheduled here. No server sends them.',
    },
    downloads: {
      title: 'The internet is for audio and downloads',
      body: 'Reciters and the recitation model come from the app’s file server. Like any website, it sees your IP address and the file requested. Nothing you write is sent.',
    },
    backup: {
      title: 'Backup runs only when you ask',
      body: 'It copies your library and settings, including your saved location, to a private folder in your own Google Drive, or to a file you choose. The app cannot see anything else in your Drive.',
    },
    permissions: 'Review permissions',
  },
  credits: {
    introduction: 'This app stands on the work of others. May Allah reward them.',
    openLink: 'Open {{address}}',
    sections: { quran: 'The Quran', content: 'Adhkar and prayer', design: 'Fonts, icons and sounds' },
    complex: {
      title: 'King Fahd Glorious Quran Printing Complex',
      body: 'The page fonts of the Madinah Mushaf, the Uthmani text and the Uthmanic Hafs font, in the narration of Hafs from Asim.',
    },
    tanzil: {
      title: 'Tanzil Project',
      body: 'The plain Quran text used for search and recitation. Copyright © Tanzil Project, under Creative Commons Attribution 3.0. Verbatim copies may be made and shared, but changing the text is not allowed.',
    },
    layout: {
      title: 'Page layout and divisions',
      body: 'Line layout and calligraphic surah names by way of open-quran-view, text files from ghoran, and juz, hizb and sajdah positions from quran-meta.',
    },
    recognition: {
      title: 'Speech recognition',
      body: 'OpenAI’s Whisper model, whisper.cpp and whisper.rn, under the MIT licence.',
    },
    hisn: {
      title: 'Hisn al-Muslim',
      body: 'Compiled by Sa’id ibn Ali ibn Wahf al-Qahtani. The digital text comes by way of islam.js.',
    },
    geonames: {
      title: 'GeoNames',
      body: 'City names, coordinates and time zones, selected and adapted for this app, under Creative Commons Attribution 4.0.',
    },
    calculation: {
      title: 'Prayer times and Qibla',
      body: 'Adhan by Batoul Apps, SunCalc, and the World Magnetic Model.',
    },
    adhan: { title: 'The adhan', body: 'Recordings: {{voiceNames}}' },
    fonts: {
      title: 'Fonts',
      body: 'Inter, IBM Plex Sans Arabic and Amiri, under the SIL Open Font License.',
    },
    icons: {
      title: 'Icons',
      body: 'Feather, under the MIT licence, and Material Design Icons, under the Apache License 2.0.',
    },
    beads: {
      title: 'Bead sounds',
      body: 'Recorded dice impacts from dice-box-threejs, under the MIT licence.',
    },
  },
} as const;
