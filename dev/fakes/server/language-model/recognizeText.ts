import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import arabicData from '@tesseract.js-data/ara';
import englishData from '@tesseract.js-data/eng';
import sharp from 'sharp';
import { createWorker, type Line, OEM, type Page, PSM } from 'tesseract.js';

const IMAGE_SIDE_PIXELS = 1000;
const MIN_READING_LENGTH = 4;
const SUFFICIENT_READING_LENGTH = 200;
const MIN_WORD_CONFIDENCE = 55;

/** Texture is misread as short fragments, so a line needs one longer word with this confidence. */
const MIN_LINE_CONFIDENCE = 70;

/** Sauvola's local thresholding, which copes with uneven light. */
const THRESHOLDING_METHOD = '2';

/** Sparse mode finds text in a street scene, but separates large Arabic letters from their dots. */
const SEGMENTATION_MODES = [PSM.AUTO, PSM.SPARSE_TEXT];

const DIRECTION_MARKS = /[\u200e\u200f]/g;

function readLine({ words }: Line): string {
  const isText = words.some(
    ({ text, confidence }) => confidence >= MIN_LINE_CONFIDENCE && /[\p{L}\d]{3}/u.test(text),
  );
  const readableWords = words.filter(
    ({ text, confidence }) => confidence >= MIN_WORD_CONFIDENCE && /[\p{L}\d]/u.test(text),
  );
  return isText ? readableWords.map(({ text }) => text).join(' ') : '';
}

function readPage({ blocks }: Page): string {
  return (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines.map(readLine))
    .filter(Boolean)
    .join('\n')
    .replace(DIRECTION_MARKS, '');
}

/** Returns the readings of `SEGMENTATION_MODES`, stopping after a long one. */
async function runTesseract(image: Buffer, languageDirectory: string): Promise<string[]> {
  const worker = await createWorker([englishData.code, arabicData.code], OEM.LSTM_ONLY, {
    langPath: languageDirectory,
    cacheMethod: 'none',
  });
  try {
    const readings: string[] = [];
    for (const mode of SEGMENTATION_MODES) {
      await worker.setParameters({
        tessedit_pageseg_mode: mode,
        thresholding_method: THRESHOLDING_METHOD,
        user_defined_dpi: '300',
      });
      // With `debug`, Tesseract returns its diagnostics instead of printing them.
      const { data: page } = await worker.recognize(image, {}, { blocks: true, debug: true });
      const reading = readPage(page);
      if (reading.length >= MIN_READING_LENGTH) readings.push(reading);
      if (reading.length >= SUFFICIENT_READING_LENGTH) break;
    }
    return readings;
  } finally {
    await worker.terminate();
  }
}

/** Reads English and Arabic text from a photo, whether it is dark on light or light on dark. */
export async function recognizeText(photo: Buffer): Promise<string> {
  const positiveImage = await sharp(photo)
    .resize(IMAGE_SIDE_PIXELS, IMAGE_SIDE_PIXELS, { fit: 'inside' })
    .greyscale()
    .normalise()
    .blur(1)
    .png()
    .toBuffer();
  const negativeImage = await sharp(positiveImage).negate().toBuffer();

  // tesseract.js reads all languages from one directory, but each comes in its own package.
  const languageDirectory = await mkdtemp(join(tmpdir(), 'rawi-tesseract-'));
  try {
    for (const { code, langPath } of [englishData, arabicData]) {
      const fileName = `${code}.traineddata.gz`;
      await symlink(join(langPath, fileName), join(languageDirectory, fileName));
    }
    const readings = await Promise.all(
      [positiveImage, negativeImage].map((image) => runTesseract(image, languageDirectory)),
    );
    return (
      readings
        .flat()
        .sort((first, second) => second.length - first.length)
        .at(0) ?? ''
    );
  } finally {
    await rm(languageDirectory, { recursive: true });
  }
}
