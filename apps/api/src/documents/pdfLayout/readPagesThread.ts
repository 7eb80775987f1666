// The entry point of the thread that `readAllPages` starts.
import { withPdfDocument } from '../pdf/withPdfDocument';
import { readPages, type PageContent } from './readPages';

export interface PageRequest {
  bytes: Uint8Array;
  pageNumbers: number[];
}

export default function handleRequest({ bytes, pageNumbers }: PageRequest): Promise<PageContent[]> {
  return withPdfDocument(bytes, (document) => readPages(document, pageNumbers));
}
