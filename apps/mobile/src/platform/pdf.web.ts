// Some browsers return from `print` before they have read the page, so a frame stays until the next.
let frame: HTMLIFrameElement | undefined;

/** The browser names the file after the page's title. */
export async function offerPdf(html: string, _name: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.sandbox.add('allow-same-origin', 'allow-modals');
  page.ariaHidden = 'true';
  page.tabIndex = -1;
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  page.srcdoc = html;
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  page.contentWindow!.print();
}
