import type { OfficeContentNode } from 'officeparser';
import type { Block } from '../blocks';
import { canBeHeading, removeListMarker } from '../text/lineRules';
import { convertTabbedParagraphs } from '../text/tabbedTables';
import { joinLines, parseOfficeNodes, readLines, readTable, type TextLine } from './officeNodes';

/** Many authors type their bullets, and set a heading in bold instead of in a heading style. */
function convertLine({ text, boldTerms }: TextLine): Block {
  const trimmedText = text.trim();
  if (boldTerms[0]?.trim() === trimmedText && canBeHeading(trimmedText)) {
    return { type: 'heading', level: 4, text, location: null };
  }
  const itemText = removeListMarker(trimmedText);
  return itemText === null
    ? { type: 'paragraph', text, boldTerms, location: null }
    : { type: 'listItem', depth: 0, text: itemText, boldTerms, location: null };
}

function getHeadingLevel(node: OfficeContentNode): number | null {
  if (node.type === 'heading') return node.metadata?.level ?? 1;
  // officeparser reports a numbered heading as a list item.
  const styleMatch = node.type === 'list' && /^Heading(\d)/.exec(node.metadata?.style ?? '');
  return styleMatch ? Number(styleMatch[1]) : null;
}

function convertNode(node: OfficeContentNode): Block[] {
  if (node.type === 'table') return [readTable(node, null)];
  const lines = readLines(node);
  const level = getHeadingLevel(node);
  if (level) return [{ type: 'heading', level, text: joinLines(lines).text, location: null }];
  if (node.type !== 'list') return lines.map(convertLine);
  const depth = node.metadata?.indentation ?? 0;
  return [{ type: 'listItem', depth, ...joinLines(lines), location: null }];
}

function listFootnotes(node: OfficeContentNode): OfficeContentNode[] {
  return [...(node.notes ?? []), ...(node.children ?? []).flatMap(listFootnotes)];
}

/** Reads the text with tracked changes accepted. Footnotes and endnotes follow the body. */
export async function parseDocx(bytes: Uint8Array): Promise<Block[]> {
  const bodyNodes = await parseOfficeNodes(bytes, 'docx');
  const footnotes = [...new Set(bodyNodes.flatMap(listFootnotes))];
  const nodes = [...bodyNodes, ...footnotes.flatMap((footnote) => footnote.children ?? [])];
  return convertTabbedParagraphs(nodes.flatMap(convertNode));
}
