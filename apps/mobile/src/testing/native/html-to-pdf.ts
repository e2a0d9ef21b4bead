import { jest } from '@jest/globals';
import { Buffer } from 'node:buffer';
import type * as HtmlToPdf from 'react-native-html-to-pdf';
import { disk } from './blob-util';

// The "PDF" holds the HTML, so that a test can read what was printed.
const generatePDF = jest.fn<typeof HtmlToPdf.generatePDF>(async ({ html, fileName }) => {
  const filePath = `/tmp/${fileName}.pdf`;
  disk.files.set(filePath, Buffer.from(html));
  return { filePath };
});

jest.doMock('react-native-html-to-pdf', () => ({ generatePDF }));
