import { generatePDF } from 'react-native-html-to-pdf';
import { shareFileAt } from './files';

/** In points. */
const A4 = { width: 595, height: 842 };

/** Offers a page of HTML as a PDF: through the share sheet here, and the print dialog in a browser. */
export async function offerPdf(html: string, name: string): Promise<void> {
  const { filePath } = await generatePDF({
    html,
    fileName: name,
    ...A4,
    // The last three are for iOS, whose paper is otherwise cream with a margin of 10.
    padding: 34,
    bgColor: '#ffffff',
    shouldPrintBackgrounds: true,
  });
  await shareFileAt(filePath, `${name}.pdf`, 'application/pdf');
}
