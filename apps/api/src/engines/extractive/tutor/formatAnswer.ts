import { createCitation } from '../../citations';
import { escapeMarkdown } from '../../markdown';
import type { TutorAnswer } from '../../studyEngine';
import type { Sentence } from './sentences';

function formatSentence({ text, cells }: Sentence): string {
  if (cells)
    return escapeMarkdown(
      cells.map((cell) => (cell.header ? `${cell.header}: ${cell.text}` : cell.text)).join(' · '),
    );
  return escapeMarkdown(text);
}

export function formatAnswer(sentences: Sentence[]): TutorAnswer {
  const leads = sentences.filter(
    (s, i) => sentences.findIndex((o) => o.passage === s.passage) === i,
  );
  const text = leads
    .map(({ passage }) => {
      const own = sentences.filter((s) => s.passage === passage).sort((a, b) => a.index - b.index);
      return own
        .map(
          (s, i) =>
            (own[i - 1]?.block === s.block && !s.cells
              ? ' '
              : s.block.type === 'paragraph'
                ? '\n\n'
                : '\n- ') + formatSentence(s),
        )
        .join('')
        .trim();
    })
    .join('\n\n');
  return {
    text,
    isCovered: true,
    citations: leads.map(({ passage, text }) => createCitation(passage, text)),
  };
}
