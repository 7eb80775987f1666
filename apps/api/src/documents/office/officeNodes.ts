import { parseOffice, type OfficeContentNode, type OfficeError } from 'officeparser';
import type { SourceLocation, TableBlock } from '../blocks';
import { DocumentError, type DocumentErrorCode } from '../documentError';
import { DOCUMENT_LIMITS } from '../limits';

const ERROR_CODES: Record<string, DocumentErrorCode> = {
  ZIP_SIZE_LIMIT_EXCEEDED: 'unpacked_too_large',
  ZIP_ENTRY_COUNT_LIMIT_EXCEEDED: 'too_complex',
  XML_ELEMENT_LIMIT_EXCEEDED: 'too_complex',
  MAX_NESTING_DEPTH_EXCEEDED: 'too_complex',
};

export interface TextLine {
  text: string;
  boldTerms: string[];
}

export async function parseOfficeNodes(
  bytes: Uint8Array,
  fileType: 'docx' | 'pptx',
): Promise<OfficeContentNode[]> {
  try {
    const document = await parseOffice(bytes, {
      fileType,
      ignoreComments: true,
      ignoreHeadersAndFooters: true,
      ignoreSlideMasters: true,
      // A slide's placeholder types and outline levels are only in its XML.
      includeRawContent: fileType === 'pptx',
      decompressionLimits: { maxUncompressedBytes: DOCUMENT_LIMITS.unpackedBytes.max },
      // The default handler prints warnings, which can quote the file.
      onWarning: () => undefined,
    });
    return document.content;
  } catch (error) {
    const issueCode = (error as OfficeError).officeIssue?.code ?? 'FILE_CORRUPTED';
    const message = `Parsing the ${fileType} file failed with ${issueCode}`;
    throw new DocumentError(ERROR_CODES[issueCode] ?? 'file_corrupt', message, { cause: error });
  }
}

/** Splits a paragraph at its manual line breaks. Adjacent bold runs make one term. */
export function readLines(paragraph: OfficeContentNode): TextLine[] {
  let line: TextLine = { text: '', boldTerms: [] };
  const lines = [line];
  let isAfterBoldRun = false;
  for (const run of paragraph.children ?? [paragraph]) {
    if (run.type === 'break' || run.text === '\n') {
      line = { text: '', boldTerms: [] };
      lines.push(line);
      continue;
    }
    const text = run.text ?? '';
    const isBold: boolean = text.trim() === '' ? isAfterBoldRun : run.formatting?.bold === true;
    if (isBold) line.boldTerms.push((isAfterBoldRun ? (line.boldTerms.pop() ?? '') : '') + text);
    line.text += text;
    isAfterBoldRun = isBold;
  }
  return lines.filter(({ text }) => text.trim() !== '');
}

export function joinLines(lines: TextLine[]): TextLine {
  return {
    text: lines.map((line) => line.text).join(' '),
    boldTerms: lines.flatMap((line) => line.boldTerms),
  };
}

function readCellText(node: OfficeContentNode): string {
  if (!['table', 'row', 'cell'].includes(node.type)) return node.text ?? '';
  return (node.children ?? []).map(readCellText).join(node.type === 'row' ? ' ' : '\n');
}

export function readTable(table: OfficeContentNode, location: SourceLocation | null): TableBlock {
  const rows = (table.children ?? []).map((row) => {
    const cells: string[] = [];
    for (const cell of row.children ?? []) {
      const columnIndex = cell.type === 'cell' ? (cell.metadata?.col ?? 0) : 0;
      while (cells.length < columnIndex) cells.push('');
      cells.push(readCellText(cell));
    }
    return cells;
  });
  return { type: 'table', rows, location };
}
