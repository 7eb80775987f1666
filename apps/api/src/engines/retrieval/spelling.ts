const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyz');

/**
 * Returns every string that is one keystroke from `word` and has its first letter. A looser rule
 * turns one subject into another, such as "meiosis" into "mitosis".
 */
export function listEdits(word: string): string[] {
  const edits: string[] = [];
  for (let index = 1; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const deletion = head + tail.slice(1);
    const transposition = head + tail.charAt(1) + tail.charAt(0) + tail.slice(2);
    const insertions = LETTERS.map((letter) => head + letter + tail);
    const substitutions = LETTERS.map((letter) => head + letter + tail.slice(1));
    edits.push(deletion, transposition, ...insertions, ...substitutions);
  }
  return edits;
}
