const LONGEST_SEARCH = 80;
const SHORTEST_SLIP = 3;
/** A shorter word with a slip must be a whole word, or it would fit half of the list. */
const SHORTEST_UNFINISHED_SLIP = 5;
const ACCENTS_AND_FILLER = /[\u0300-\u036f]|\b(dive )?computers?\b/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~®™\u2010-\u2027]+/;

function wordsOf(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(ACCENTS_AND_FILLER, '')
    .replace(/\+/g, ' plus ')
    .replace(/\biii?\b/g, (numeral) => String(numeral.length))
    .split(SPACES_AND_PUNCTUATION)
    .filter(Boolean);
}

/** Every run of a name's words, without the spaces, since people put those anywhere. */
function runsOf(name: string): string[] {
  const words = wordsOf(name);
  return words.flatMap((_, from) =>
    words.slice(from).map((_, more) => words.slice(from, from + more + 1).join('')),
  );
}

/** One letter wrong, missing, added or swapped with the next. Another digit is another model. */
function slipsOf(word: string): RegExp {
  const slips = [`${word}[a-z]`];
  for (let at = 0; at < word.length; at++) {
    const [before, letter, after] = [word.slice(0, at), word[at], word.slice(at + 1)];
    slips.push(`${before}[a-z]${letter}${after}`);
    if (/\d/.test(letter)) continue;
    slips.push(`${before}[a-z]?${after}`, before + after.slice(0, 1) + letter + after.slice(1));
  }
  return new RegExp(`^(${slips.join('|')})${word.length < SHORTEST_UNFINISHED_SLIP ? '$' : ''}`);
}

/** Finds the items whose names hold every word. A word that no name holds is taken for a slip. */
export function searchOver<Item>(
  items: readonly Item[],
  namesOf: (item: Item) => string[],
): (search: string) => Item[] {
  let runsByItem: string[][] | undefined;
  return (search) => {
    if (search.length > LONGEST_SEARCH) return [];
    const runs = (runsByItem ??= items.map((item) => namesOf(item).flatMap(runsOf)));
    const fitsByWord = wordsOf(search).map((word) => {
      const exact = runs.map((own) => own.some((run) => run.includes(word)));
      if (exact.includes(true) || word.length < SHORTEST_SLIP) return exact;
      const slips = slipsOf(word);
      return runs.map((own) => own.some((run) => slips.test(run)));
    });
    return items.filter((_, at) => fitsByWord.every((fits) => fits[at]));
  };
}
