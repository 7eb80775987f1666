import type { OfficeContentNode } from 'officeparser';
import type { Block, SourceLocation } from '../blocks';
import { assertWithinLimit } from '../limits';
import { joinLines, parseOfficeNodes, readLines, readTable } from './officeNodes';

const NAMESPACE_DECLARATION = / xmlns(?::\w+)?="[^"]*"/g;
const FOOTER_PLACEHOLDER = /<p:ph\b[^>]*type="(?:sldNum|ftr|hdr|dt)"/;
const BODY_PLACEHOLDER = /<p:ph\b(?![^>]*type="(?!body|obj))/;
const SHAPE_TOP = /<a:off\b[^>]*\by="(-?\d+)"/;
/** One inch from the top of the slide. */
const MAX_TITLE_TOP_EMU = 914_400;
const MIN_TITLE_FONT_SIZE = 24;
const MAX_TITLE_LENGTH = 90;

interface SlideNode {
  node: OfficeContentNode;
  /** The XML of the shape that holds the node. */
  shapeXml: string;
}

/** Without the namespace declarations, a node's XML is a substring of its slide's. */
function readXml({ rawContent = '' }: OfficeContentNode): string {
  return rawContent.replace(NAMESPACE_DECLARATION, '');
}

/** Lists the content of a slide or notes page, without its number, date, header and footer. */
function listContent(page: OfficeContentNode): SlideNode[] {
  const pageXml = readXml(page);
  const content: SlideNode[] = [];
  let offset = 0;
  for (const node of page.children ?? []) {
    const nodeXml = readXml(node);
    const previous = content.at(-1)?.node;
    // officeparser reports each line of a bullet as a node of its own.
    if (previous?.type === 'list' && node.type === 'paragraph' && readXml(previous) === nodeXml) {
      previous.children?.push({ type: 'break' }, ...(node.children ?? []));
      continue;
    }
    const nodeOffset = Math.max(offset, pageXml.indexOf(nodeXml, offset));
    const shapeXml = nodeXml.startsWith('<a:p')
      ? pageXml.slice(pageXml.lastIndexOf('<p:nvSpPr', nodeOffset), nodeOffset)
      : '';
    offset = nodeOffset + nodeXml.length;
    if (!FOOTER_PLACEHOLDER.test(shapeXml)) content.push({ node, shapeXml });
  }
  return content;
}

function convertBodyNode({ node, shapeXml }: SlideNode, location: SourceLocation): Block {
  if (node.type === 'table') return readTable(node, location);
  const line = joinLines(readLines(node));
  if (node.type === 'list') {
    return { type: 'listItem', depth: node.metadata?.indentation ?? 0, ...line, location };
  }
  // A paragraph in a body placeholder inherits its bullet from the slide master.
  const paragraphXml = node.rawContent ?? '';
  if (BODY_PLACEHOLDER.test(shapeXml) && !paragraphXml.includes('<a:buNone')) {
    const depth = Number(/<a:pPr\b[^>]*\blvl="(\d)"/.exec(paragraphXml)?.[1] ?? 0);
    return { type: 'listItem', depth, ...line, location };
  }
  return { type: 'paragraph', ...line, location };
}

/** A converted or exported deck has its titles in plain text boxes. */
function isTitleTextBox({ node, shapeXml }: SlideNode): boolean {
  return (
    node.type === 'paragraph' &&
    !shapeXml.includes('</a:p>') &&
    Number(SHAPE_TOP.exec(shapeXml)?.[1]) <= MAX_TITLE_TOP_EMU &&
    parseFloat(node.children?.[0]?.formatting?.size ?? '') >= MIN_TITLE_FONT_SIZE &&
    (node.text ?? '').length <= MAX_TITLE_LENGTH
  );
}

function findTitleNodes(content: SlideNode[]): SlideNode[] {
  const placeholderNodes = content.filter(({ node }) => node.type === 'heading');
  return placeholderNodes.length > 0
    ? placeholderNodes
    : content.filter(isTitleTextBox).slice(0, 1);
}

function convertSlide(slide: OfficeContentNode): Block[] {
  if (slide.type !== 'slide' || !slide.metadata) return [];
  assertWithinLimit('pageCount', slide.metadata.slideNumber);
  const location: SourceLocation = { kind: 'slide', value: slide.metadata.slideNumber };
  const content = listContent(slide);
  const titleNodes = findTitleNodes(content);
  const titleLines = titleNodes.flatMap(({ node }) => readLines(node));
  const noteLines = (slide.notes ?? []).flatMap(listContent).flatMap(({ node }) => readLines(node));
  return [
    { type: 'heading', level: 1, text: joinLines(titleLines).text, location },
    ...content
      .filter((slideNode) => !titleNodes.includes(slideNode))
      .map((slideNode) => convertBodyNode(slideNode, location)),
    ...noteLines.map((line): Block => ({
      type: 'paragraph',
      ...line,
      isSpeakerNote: true,
      location,
    })),
  ];
}

/** Reads each slide's title, body and speaker notes, in the order of the slide show. */
export async function parsePptx(bytes: Uint8Array): Promise<Block[]> {
  return (await parseOfficeNodes(bytes, 'pptx')).flatMap(convertSlide);
}
