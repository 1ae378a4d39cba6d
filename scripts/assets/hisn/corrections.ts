import type { Correction } from './applyCorrections';

/** The source omits the book's opening line of the morning and evening chapter. */
export const DAILY_CHAPTER_OPENING = 'الْحَمْدُ لِلَّهِ وَحْدَهُ، وَالصَّلَاةُ وَالسَّلَامُ عَلَى مَنْ لَا نَبِيَّ بَعْدَهُ';

/**
 * Every change to the source's words, vowels, counts and titles, applied in this order to the output of
 * `cleanText`. The build fails when an entry no longer applies. docs/adhkar.md explains the columns.
 */
// prettier-ignore
export const CORRECTIONS: readonly Correction[] = [
  // Vowels that change the meaning.
  { ids: ['1.10'], replace: 'الْعَالَمَيْنِ', with: 'الْعَالَمِينَ', reason: '"the two worlds" for "the worlds"' },
  { ids: ['40.0'], replace: 'بِفَضْلِكِ', with: 'بِفَضْلِكَ', reason: 'feminine pronoun addressed to Allah' },

  // Other wrong vowels.
  { ids: ['0.8'], replace: 'وَأَصْبَحْ ', with: 'وَأَصْبَحَ ', reason: 'sukun for fatha' },
  { ids: ['0.21'], replace: 'أَصْبََحَ', with: 'أَصْبَحَ', reason: 'doubled fatha' },
  { ids: ['0.27', '1.24'], replace: 'شَيْءِ قَدِيرِ', with: 'شَيْءٍ قَدِيرٌ', reason: 'kasra for tanween' },
  { ids: ['0.30', '1.28'], replace: 'بِاللهِ مِنْ', with: 'بِاللهِ مِنَ', reason: 'sukun before the article' },
  { ids: ['36.1'], replace: 'مِنْ الْجِنِّ', with: 'مِنَ الْجِنِّ', reason: 'sukun before the article' },
  { ids: ['1.10'], replace: 'إِنَّي', with: 'إِنِّي', reason: 'fatha for kasra' },
  { ids: ['1.10'], replace: 'هَذَه', with: 'هَذِهِ', reason: 'fatha for kasra' },
  { ids: ['1.10'], replace: 'فيهِا', with: 'فِيهَا', reason: 'kasra for fatha' },
  { ids: ['1.10'], replace: 'وَشَرَّ', with: 'وَشَرِّ', reason: 'fatha for kasra' },
  { ids: ['1.10'], replace: 'ونُوْرَهَا', with: 'وَنُورَهَا', reason: 'sukun on a long vowel' },
  { ids: ['24.10'], replace: 'بِأَنَّي', with: 'بِأَنِّي', reason: 'fatha for kasra' },
  { ids: ['56.0'], replace: 'مُسَمَّى', with: 'مُسَمًّى', reason: 'fatha for tanween' },
  { ids: ['129.9'], replace: 'اغْفِرِ', with: 'اغْفِرْ', reason: 'kasra for sukun' },
  { ids: ['0.16', '1.23'], replace: 'وَأَنَّ \u064F ', with: 'وَأَنَّ ', reason: 'detached damma' },
  { ids: ['27.11'], replace: 'السَّجْدَة \u0650', with: 'السَّجْدَةِ', reason: 'detached kasra' },
  { ids: ['10.0'], replace: 'وَلَا\u064E', with: 'وَلَا', reason: 'doubled fatha' },
  { ids: ['16.3'], replace: 'وَمِيْكَائِيلَ', with: 'وَمِيكَائِيلَ', reason: 'sukun on a long vowel' },
  { ids: ['17.2'], replace: 'سُبُّوُحٌ', with: 'سُبُّوحٌ', reason: 'damma on a long vowel' },
  { ids: ['19.5'], replace: 'وَعَلَانِيَّتَهُ', with: 'وَعَلَانِيَتَهُ', reason: 'stray shadda' },
  { ids: ['24.7'], replace: 'زَيِّنَا', with: 'زَيِّنَّا', reason: 'missing shadda of the pronoun' },
  { ids: ['24.8'], replace: 'الرَّحِّيمُ', with: 'الرَّحِيمُ', reason: 'stray shadda' },
  { ids: ['26.0', '44.0', '87.0'], replace: 'لْاسْتِ', with: 'لِاسْتِ', reason: 'sukun before hamzat al-wasl' },
  { ids: ['45.0'], replace: 'قَدَرُ اللَّهُ', with: 'قَدَرُ اللَّهِ', reason: 'a mix of the two transmitted readings' },
  { ids: ['69.1'], replace: 'مُسْتَغْنَىً', with: 'مُسْتَغْنًى', reason: 'fatha beside tanween' },
  { ids: ['83.0'], replace: 'قَاَلَ', with: 'قَالَ', reason: 'doubled fatha' },
  { ids: ['97.0'], replace: 'لاِ', with: 'لَا', reason: 'kasra for fatha' },
  { ids: ['101.0'], replace: 'صَعَدْنَا', with: 'صَعِدْنَا', reason: 'fatha for kasra' },
  { ids: ['113.0'], replace: 'يَظُّنُّونَ', with: 'يَظُنُّونَ', reason: 'stray shadda' },
  { ids: ['119.0'], replace: 'وَهَللَّهُ', with: 'وَهَلَّلَهُ', reason: 'shadda on the wrong lam' },
  { ids: ['128.0'], replace: 'سَبْعِينَ مَرَّةٍ', with: 'سَبْعِينَ مَرَّةً', reason: 'genitive after a multiple of ten' },
  { ids: ['128.2'], replace: 'القَيّوُمُ', with: 'الْقَيُّومُ', reason: 'damma on the wrong letter' },

  // Wording.
  { ids: ['0.28', '1.22'], replace: ' وَبَارِكْ', with: '', reason: 'not in the book' },
  { ids: ['0.0', '0.25', '1.2', '1.18'], replace: 'أَعوذُبِكَ', with: 'أَعوذُ بِكَ', reason: 'missing space' },
  { ids: ['59.0'], replace: 'أَسْاَلُ', with: 'أَسْأَلُ', reason: 'missing hamza' },
  { ids: ['62.2'], replace: 'وَأَحْيِي', with: 'وَأَحْيِ', reason: 'an imperative drops its final ya' },

  // Missing vowels.
  { ids: ['129.11'], reason: 'no vowels', vowels: `
    الْبَاقِيَاتُ الصَّالِحَاتُ سُبْحَانَ وَالْحَمْدُ لِلَّهِ وَلَا إِلَهَ إِلَّا وَاللَّهُ أَكْبَرُ حَوْلَ قُوَّةَ بِاللَّهِ` },
  { ids: ['129.11'], replace: 'سُبْحَانَ الله', with: 'سُبْحَانَ اللَّهِ،', reason: 'no vowels' },
  { ids: ['129.11'], replace: 'إِلَّا الله', with: 'إِلَّا اللَّهُ', reason: 'no vowels' },
  { ids: ['2.0', '2.1', '3.0', '14.0', '17.0', '19.0', '19.2', '31.2', '39.0', '56.0', '94.0'], reason: 'missing vowels', vowels: `
    لِلَّهِ اغْفِرْ فَضْلِكَ ثَلَاثَ مَرَّاتٍ سُبُّوحٌ نَعْبُدُ شَكَّ وَيَنْتَهِي` },
  { ids: ['6.0', '128.0', '128.5', '129.0'], vowels: 'وَالْخَبَائِثِ لَأَسْتَغْفِرُ الْبَحْرِ', reason: 'missing vowels' },
  { ids: ['26.0'], replace: 'اللَّه تعالى', with: 'اللَّهُ تَعَالَى', reason: 'missing vowels' },
  { ids: ['3.0'], replace: 'قُوَّة...', with: 'قُوَّةٍ...', reason: 'missing tanween' },
  { ids: ['0.23', '1.27'], replace: 'صلى الله عليه', with: 'صَلَّى اللَّهُ عَلَيْهِ', reason: 'no vowels' },
  {
    ids: [
      '0.0', '0.1', '0.2', '0.3', '0.4', '0.5', '0.6', '0.7', '0.8', '0.9', '0.16', '0.17', '0.18', '0.21', '0.23', '0.25',
      '0.26', '0.27', '0.28', '0.29', '0.30', '1.2', '1.3', '1.4', '1.6', '1.7', '1.8', '1.9', '1.10', '1.11', '1.12', '1.17',
      '1.18', '1.19', '1.20', '1.22', '1.23', '1.24', '1.26', '1.27', '1.28',
    ],
    reason: 'the morning and evening lists are only partly vowelled',
    vowels: `
      أَصْبَحْنَا الْمُلْكُ لِلَّهِ وَالْحَمْدُ لَا إِلَهَ إِلَّا اللَّهُ اللَّهِ وَحْدَهُ شَرِيكَ لَهُ وَلَهُ الْحَمْدُ وَهُوَ عَلَى كُلِّ شَيْءٍ
      قَدِيرٌ أَسْأَلُكَ خَيْرَ مَا فِي هَذَا الْيَوْمِ وَخَيْرَ بَعْدَهُ وَأَعُوذُ أَعُوذُ وَسُوءِ الْكِبَرِ عَذَابٍ النَّارِ وَعَذَابٍ الْقَبْرِ
      اللَّهُمَّ أَمْسَيْنَا نَحْيَا النُّشُورُ الْإِسْلَامِ الْإِخْلَاصِ إِبْرَاهِيمَ الْمُشْرِكِينَ سُبْحَانَ خَلْقِهِ وَرِضَا نَفْسِهِ عَرْشِهِ
      وَمِدَادَ كَلِمَاتِهِ عَافِنِي بَدَنِي سَمْعِي بَصَرِي إِنِّي الْكُفْرِ وَالْفَقْرِ عَذَابِ الْعَفْوَ وَالْعَافِيَةَ الدُّنْيَا وَالْآخِرَةِ
      دِينِي وَدُنْيَايَ وَأَهْلِي وَمَالِي عَوْرَاتِي رَوْعَاتِي احْفَظْنِي مِنْ بَيْنِ وَمِنْ خَلْفِي وَعَنْ يَمِينِي شِمَالِي فَوْقِي أَنْ
      أُغْتَالَ تَحْتِي قَيُّومُ أَسْتَغِيثُ أَصْلِحْ شَأْنِي إِلَى الْعَالَمِينَ وَنُورَهُ وَهُدَاهُ فِيهِ عَالِمَ الْغَيْبِ وَالشَّهَادَةِ فَاطِرَ
      السَّمَاوَاتِ وَالْأَرْضِ وَمَلِيكَهُ أَنْتَ نَفْسِي الشَّيْطَانِ سُوءًا مُسْلِمٍ أُشْهِدُكَ عَرْشِكَ وَجَمِيعَ خَلْقِكَ لَكَ مُحَمَّدًا
      وَرَسُولُكَ بِسْمِ الَّذِي اسْمِهِ شَيْءٌ الْأَرْضِ وَلَا السَّمَاءِ السَّمِيعُ الْعَلِيمُ عَلَيْهِ تَوَكَّلْتُ الْعَرْشِ الْعَظِيمِ بِي أَوْ
      الشُّكْرُ رَضِيتُ بِاللَّهِ وَبِالْإِسْلَامِ دِينًا وَسَلَّمَ خَلَقْتَنِي وَأَنَا عَبْدُكَ اسْتَطَعْتُ صَنَعْتُ أَبُوءُ وَأَبُوءُ
      بِذَنْبِي لِي الذُّنُوبَ أَسْتَغْفِرُ وَأَتُوبُ إِلَيْهِ مُحَمَّدٍ وَأَمْسَى هَذِهِ اللَّيْلَةِ بَعْدَهَا وَنَصْرَهَا وَبَرَكَتَهَا بِكَلِمَاتِ
      التَّامَّاتِ خَلَقَ أَمْسَيْتُ أَمْسَى`,
  },
  { ids: ['0.26'], vowels: 'اللَّهَ', reason: 'missing shadda' },

  // Punctuation.
  { ids: ['12.0'], replace: '(اللَّهُمَّ اجْعَلْ فِي قَلْبِي', with: 'اللَّهُمَّ اجْعَلْ فِي قَلْبِي', reason: 'tangled brackets' },
  { ids: ['12.0'], replace: ')([', with: ' [', reason: 'tangled brackets' },
  { ids: ['12.0'], replace: '])[(', with: '] [', reason: 'tangled brackets' },
  { ids: ['12.0'], replace: ')][(', with: '] [', reason: 'tangled brackets' },
  { ids: ['12.0'], replace: ')]', with: ']', reason: 'tangled brackets' },
  { ids: ['16.4'], replace: 'ثَلاثًا', with: '(ثَلَاثًا)', reason: 'a count that reads as part of the dhikr' },
  { ids: ['26.0'], replace: ')).وَمَا', with: ')).\nوَمَا', reason: "the author's remark runs into the hadith" },
  { ids: ['30.0'], replace: '[(', with: '', reason: 'tangled brackets' },
  { ids: ['30.0'], replace: ')) - (يَسْتَعِيذُ', with: ') يَسْتَعِيذُ', reason: 'tangled brackets' },
  { ids: ['30.0'], replace: ')) - ((لَا', with: ') لَا', reason: 'tangled brackets' },
  { ids: ['30.0'], replace: ')) - ((', with: ' ', reason: 'tangled brackets' },
  { ids: ['30.0'], replace: '))]', with: '', reason: 'tangled brackets' },
  { ids: ['32.0'], replace: ']))', with: ']', reason: 'unopened quotation' },
  { ids: ['39.1'], replace: '((يَقُولُ', with: 'يَقُولُ', reason: 'unclosed quotation' },
  { ids: ['94.0'], replace: '، ((', with: '، ', reason: 'unclosed quotation' },
  { ids: ['117.0'], replace: ')) فَبَدَأَ', with: '، فَبَدَأَ', reason: 'unopened quotation' },
  { ids: ['117.0'], replace: ')) الْحَدِيثُ', with: '))... الْحَدِيثُ', reason: 'marks where the narration is cut' },
  { ids: ['129.0'], replace: 'وسلم مَنْ', with: 'وسلم: ((مَنْ', reason: 'unopened quotation' },

  // Repeat counts.
  { ids: ['17.0', '19.0', '27.0', '32.0', '36.1'], target: 3, reason: 'stated in the text' },
  { ids: ['25.6', '129.1'], target: 10, reason: 'stated in the text' },
  { ids: ['129.0', '129.4'], target: 100, reason: 'stated in the text' },
  { ids: ['0.7', '1.9'], target: 1, reason: 'the book gives no repetition' },
  { ids: ['1.24'], target: 10, reason: "the book's 100 is for the morning" },

  // Counts that cover only part of the text. A target of 0 marks narration.
  { ids: ['16.4'], reason: 'partial count', steps: [{ target: 1 }, { from: 'وَسُبْحَانَ', target: 3 }, { from: 'أَعُوذُ', target: 1 }] },
  { ids: ['25.0', '25.1'], reason: 'partial count', steps: [{ target: 3 }, { from: 'اللَّهُمَّ', target: 1 }] },
  { ids: ['25.3'], reason: 'partial count', steps: [{ target: 33 }, { from: 'لَا إِلَهَ', target: 1 }] },
  { ids: ['27.7'], reason: 'three counts', steps: [{ target: 33 }, { from: 'وَالْحَمْدُ', target: 33 }, { from: 'وَاللَّهُ', target: 34 }] },
  { ids: ['30.0'], reason: 'two counts', steps: [
    { target: 3 }, { from: 'يَسْتَعِيذُ', target: 3 }, { from: 'لَا يُحَدِّثْ', target: 1 }, { from: 'يَتَحَوَّلُ', target: 1 },
  ] },
  { ids: ['41.0'], reason: 'partial count', steps: [{ target: 1 }, { from: 'وَاتْفُلْ', target: 3 }] },
  { ids: ['83.0'], reason: 'a count inside a narration', steps: [{ target: 0 }, { from: 'رَبِّ اغْفِرْ', target: 100 }] },
  { ids: ['117.0'], reason: 'a count inside a narration', steps: [
    { target: 0 }, { from: 'لَا إِلَهَ إِلَّا اللَّهُ وَحْدَهُ لَا', target: 3 }, { from: 'ثُمَّ دَعَا', target: 0 },
  ] },
  { ids: ['123.0'], reason: 'two counts', steps: [{ target: 0 }, { from: 'بِسْمِ', target: 3 }, { from: 'وَقُلْ سَبْعَ', target: 7 }] },

  // Quran passages, which the source spells inconsistently.
  { ids: ['0.30', '1.28', '25.5', '27.1'], ayahs: ['2:255'], reason: 'Quran' },
  { ids: ['0.19', '1.21'], ayahs: ['112:1-4'], reason: 'Quran' },
  { ids: ['0.24', '1.0'], ayahs: ['113:1-5'], reason: 'Quran' },
  { ids: ['0.20', '1.1'], ayahs: ['114:1-6'], reason: 'Quran' },
  { ids: ['25.4', '27.0'], ayahs: ['112:1-4', '113:1-5', '114:1-6'], reason: 'Quran' },
  { ids: ['2.3'], ayahs: ['3:190-200'], reason: 'Quran' },
  { ids: ['21.0'], ayahs: ['23:14'], reason: 'Quran' },
  { ids: ['26.0'], ayahs: ['3:159'], reason: 'Quran' },
  { ids: ['27.2'], ayahs: ['2:285-286'], reason: 'Quran' },
  { ids: ['27.11'], ayahs: ['32:1'], reason: 'Quran' },
  { ids: ['39.2'], ayahs: ['57:3'], reason: 'Quran' },
  { ids: ['94.0', '95.0'], ayahs: ['43:13-14'], reason: 'Quran' },
  { ids: ['116.0'], ayahs: ['2:201'], reason: 'Quran' },
  { ids: ['117.0'], ayahs: ['2:158'], reason: 'Quran' },

  // Titles.
  { ids: ['title.4'], replace: 'دعاء لبس الثوب الجديد', with: 'الدعاء لمن لبس ثوبًا جديدًا', reason: 'missing title' },
  { ids: ['title.15'], replace: 'الآذان', with: 'الأذان', reason: '"ears" for "the adhan"' },
  { ids: ['title.27'], replace: 'الصباح', with: 'الصباح والمساء', reason: 'the source splits the chapter' },
  { ids: ['title.104'], replace: 'مترلا', with: 'منزلًا', reason: 'wrong letters' },
];
