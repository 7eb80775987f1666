import { cropPage, rotatePage, type PageImage } from './pageImages';
import { listConfidentWords, recognizeLines } from './recognizeLines';
import { measureSkew } from './straightenPage';
import { findTextSample } from './textSample';

/** Text in a wrong orientation yields fewer long, confident words than this. */
const MIN_UPRIGHT_WORD_COUNT = 4;

async function countLongWords(sample: PageImage): Promise<number> {
  const words = listConfidentWords(await recognizeLines(sample, 'SPARSE_TEXT'));
  return words.filter(({ text }) => /\p{L}{4}/u.test(text)).length;
}

/** Returns the page deskewed, in the orientation in which a sample has the most legible words. */
export async function turnUpright(image: PageImage): Promise<PageImage> {
  let best = { page: image, degrees: 0, wordCount: -1 };
  for (const axisDegrees of [0, 90]) {
    const turnedPage = await rotatePage(image, axisDegrees);
    const page = await rotatePage(turnedPage, -measureSkew(turnedPage));
    const sample = await cropPage(page, findTextSample(page));
    for (const degrees of [0, 180]) {
      const wordCount = await countLongWords(await rotatePage(sample, degrees));
      if (wordCount >= MIN_UPRIGHT_WORD_COUNT) return rotatePage(page, degrees);
      if (wordCount > best.wordCount) best = { page, degrees, wordCount };
    }
  }
  return rotatePage(best.page, best.degrees);
}
