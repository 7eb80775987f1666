/** One page with one line of text. pdf.js rebuilds the missing cross-reference table. */
const SAMPLE_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>> >> >> >> endobj
4 0 obj <</Length 37>> stream
BT /F1 12 Tf 72 400 Td (Sample) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

export async function warmUpInspection(): Promise<void> {
  await import('../inspectFile');
}

/** Parses a PDF too, because pdf.js loads most of its code with its first document. */
export async function warmUpExtraction(): Promise<void> {
  await import('../planSegments');
  const { parsePdf } = await import('../pdf/parsePdf');
  await parsePdf(Buffer.from(SAMPLE_PDF));
}
