// Letters that Unicode does not treat as a plain letter with an accent.
const PLAIN: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' };
const NOT_ASCII = /[^ -~]/;
const SEPARATORS = /[\s!-/:-@[-`{-~\u2010-\u2027]+/g;

/** Lower case with no accents or punctuation, so that "tromso" finds Tromsø and "ohare" O'Hare. */
export function fold(text: string): string {
  let plain = text.toLowerCase();
  if (NOT_ASCII.test(plain)) {
    plain = plain.normalize('NFD').replace(/[\u0300-\u036f]|[øłđðıßæœþ]/g, (letter) => PLAIN[letter] ?? '');
  }
  return plain
    .replace(/['‘’ʻ]/g, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

export function wordsOf(text: string): string[] {
  return fold(text).split(' ').filter(Boolean);
}

/** What `matcher` searches: folded words, each with a space before it. */
export function searchKey(...parts: (string | null | undefined)[]): string {
  return ` ${fold(parts.join(' '))}`;
}

/** A test of whether every typed word starts a word of a search key. */
export function matcher(typed: string): (key: string) => boolean {
  const starts = wordsOf(typed).map((word) => ` ${word}`);
  return (key) => starts.every((start) => key.includes(start));
}

/** Like `matcher`, but a longer word may have one letter wrong, missing, extra or swapped. */
export function forgivingMatcher(typed: string): (key: string) => boolean {
  const patterns = wordsOf(typed).map((word) => {
    const spellings = [word];
    for (let at = 0; word.length > 3 && at < word.length; at += 1) {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      spellings.push(`${before}\\S?${after}`, `${before}\\S${word[at]}${after}`);
      if (after) spellings.push(`${before}${after[0]}${word[at]}${after.slice(1)}`);
    }
    return new RegExp(` (?:${spellings.join('|')})`);
  });
  return (key) => patterns.every((pattern) => pattern.test(key));
}
