/** Presses "Create PDF" on the Data screen, and returns the page that the browser was asked to print. */
export async function printedReport({ page, tap }) {
  await page.evaluate(() => {
    window.printed = new Promise((resolve) => {
      const onLoad = ({ target }) => {
        if (target.tagName === 'IFRAME')
          target.contentWindow.onbeforeprint = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', onLoad, true);
    });
  });
  await tap('report-create');
  return page.evaluate(() => window.printed);
}
