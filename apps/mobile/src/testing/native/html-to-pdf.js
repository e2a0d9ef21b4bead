// The "PDF" holds the HTML, so that a test can read what was printed.
jest.mock('react-native-html-to-pdf', () => ({
  generatePDF: jest.fn(async ({ html, fileName }) => {
    const filePath = `/tmp/${fileName}.pdf`;
    require('react-native-blob-util').disk.files.set(filePath, Buffer.from(html));
    return { filePath };
  }),
}));
