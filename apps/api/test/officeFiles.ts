import { strToU8, zipSync } from 'fflate';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const NAMESPACES = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:v="urn:schemas-microsoft-com:vml"
  xmlns:p="${SCHEMAS}/presentationml/2006/main" xmlns:a="${SCHEMAS}/drawingml/2006/main"
  xmlns:r="${SCHEMAS}/officeDocument/2006/relationships"`;

export function buildContentTypes(documentType: string) {
  return `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Override PartName="/main.xml"
    ContentType="application/vnd.openxmlformats-officedocument.${documentType}.main+xml"/></Types>`;
}

function buildPackage(documentType: string, parts: Record<string, string>) {
  const entries = Object.entries({
    '[Content_Types].xml': buildContentTypes(documentType),
    ...parts,
  });
  return Buffer.from(
    zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]))),
  );
}

function buildRelationships(type: string, targets: string[]) {
  const relationships = targets.map(
    (target, index) =>
      `<Relationship Id="rId${index}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join('')}</Relationships>`;
}

export function buildDocx(bodyXml: string, footnotesXml = '') {
  return buildPackage('wordprocessingml.document', {
    'word/document.xml': `<w:document ${NAMESPACES}><w:body>${bodyXml}</w:body></w:document>`,
    'word/footnotes.xml': `<w:footnotes ${NAMESPACES}>${footnotesXml}</w:footnotes>`,
  });
}

/** The slides' files are numbered in reverse, as in a deck whose slides were reordered. */
export function buildPptx(slides: { shapesXml: string; notesXml?: string }[]) {
  const wrapShapes = (tag: string, xml = '') =>
    `<p:${tag} ${NAMESPACES}><p:cSld><p:spTree>${xml}</p:spTree></p:cSld></p:${tag}>`;
  const slideIds = slides.map((_, index) => `<p:sldId id="${256 + index}" r:id="rId${index}"/>`);
  const slidePaths = slides.map((_, index) => `slides/slide${slides.length - index}.xml`);
  const parts: Record<string, string> = {
    'ppt/presentation.xml': `<p:presentation ${NAMESPACES}><p:sldIdLst>${slideIds.join('')}</p:sldIdLst></p:presentation>`,
    'ppt/_rels/presentation.xml.rels': buildRelationships('slide', slidePaths),
  };
  for (const [index, { shapesXml, notesXml }] of slides.entries()) {
    const fileNumber = slides.length - index;
    const notesPath = `notesSlides/notesSlide${fileNumber}.xml`;
    parts[`ppt/slides/slide${fileNumber}.xml`] = wrapShapes('sld', shapesXml);
    if (!notesXml) continue;
    parts[`ppt/slides/_rels/slide${fileNumber}.xml.rels`] = buildRelationships('notesSlide', [
      `../${notesPath}`,
    ]);
    parts[`ppt/${notesPath}`] = wrapShapes('notes', notesXml);
  }
  return buildPackage('presentationml.presentation', parts);
}

/** The signature of a legacy or encrypted Office file, and one stream name of its directory. */
export function buildCompoundFile(streamName: string) {
  const signature = Buffer.from('d0cf11e0a1b11ae1', 'hex');
  return Buffer.concat([signature, Buffer.alloc(1016), Buffer.from(streamName, 'utf16le')], 2048);
}
