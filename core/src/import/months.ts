// Month names in the languages of Europe. They come from the device's own locale data, so the app carries none.
import { MONTHS } from '../calendar/index.ts';
import { fold } from '../reference/words.ts';

const LANGUAGES = 'en de fr es it pt nl sv da nb is fi et lv lt pl cs sk sl hr hu ro ca tr el bg ru uk'.split(' ');
const WORD = /[a-z\u00c0-\u024f\u0370-\u04ff]+/gi;
// A month or a weekday is never shortened further, and the small words between a date's parts are never longer.
const SHORT = 3;

/** The months that each name or start of a name may mean, and the words of the weekdays. */
type Language = { months: Map<string, Set<string>>; weekdays: string[] };

const wordsIn = (text: string): string[] => (text.match(WORD) ?? []).map(fold);

function learn(code: string): Language {
  const speller = (options: Intl.DateTimeFormatOptions): ((month: number, day: number) => string[]) => {
    const formatter = new Intl.DateTimeFormat(code, { ...options, timeZone: 'UTC' });
    return (month, day) => wordsIn(formatter.format(Date.UTC(2024, month, day)));
  };
  // Many languages inflect a month that follows a day.
  const spellers = (['long', 'short'] as const).flatMap((month) => [
    speller({ month }),
    speller({ month, day: 'numeric' }),
  ]);
  const months: Language['months'] = new Map();
  MONTHS.forEach((inFull, month) => {
    const english = inFull.slice(0, SHORT);
    const names = spellers.flatMap((spell) => spell(month, 1));
    // Excel's own abbreviation of März.
    if (code === 'de' && english === 'mar') names.push('mrz');
    for (const name of names) {
      for (let end = SHORT; end <= name.length; end += 1)
        months.set(name.slice(0, end), new Set(months.get(name.slice(0, end))).add(english));
    }
  });
  const weekday = speller({ weekday: 'long' });
  return { months, weekdays: [1, 2, 3, 4, 5, 6, 7].flatMap((day) => weekday(0, day)) };
}

let languages: Language[] | undefined;

function allLanguages(): Language[] {
  return (languages ??= Intl.DateTimeFormat.supportedLocalesOf(LANGUAGES).map(learn));
}

/** The languages that know the most of these words. */
function likeliestFor(words: ReadonlySet<string>): Language[] {
  const scores = allLanguages().map(({ months }) => [...words].filter((word) => months.has(word)).length);
  return allLanguages().filter((_, at) => scores[at] === Math.max(...scores));
}

/** The date with its month in English and its other words gone, once for each month that the word may mean. */
function translate(written: string, { months, weekdays }: Language): string[] {
  const day = written.replace(/(\d)(er|o)\b/i, '$1');
  const isWeekday = (word: string): boolean => weekdays.some((weekday) => weekday.startsWith(word));
  const all = wordsIn(day);
  // Spanish "mar, 12 oct 2026" starts with Tuesday.
  const words = isWeekday(all[0] ?? '') && wordsIn(day.replace(/^\D*/, '')).length > 0 ? all.slice(1) : all;
  const [month, ...more] = words.filter((word) => months.has(word));
  const isUnderstood = words.every((word) => word === month || word.length <= SHORT || isWeekday(word));
  if (!month || more.length > 0 || !isUnderstood) return [];
  return [...(months.get(month) ?? [])].map((english) => {
    let place = words.length - all.length;
    return day.replace(WORD, () => (words[place++] === month ? english : '')).replace(/^\W+/, '');
  });
}

/**
 * Gives the ways that a date could be put in English. `days` are all of a file's dates, which show its language:
 * listopad is October in Croatian and November in Polish.
 */
export function monthTranslatorFor(days: readonly string[]): (day: string) => string[] {
  let likeliest: Language[] | undefined;
  return (day) => {
    // The languages take a moment to load, so a cell such as "Total" doesn't ask for them.
    const words = /\d/.test(day) ? wordsIn(day) : [];
    if (!words.some((word) => allLanguages().some(({ months }) => months.has(word)))) return [];
    likeliest ??= likeliestFor(new Set(days.flatMap(wordsIn)));
    const translated = (among: Language[]): string[] => [...new Set(among.flatMap((one) => translate(day, one)))];
    const found = translated(likeliest);
    return found.length > 0 ? found : translated(allLanguages());
  };
}
