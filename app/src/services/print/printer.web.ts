let frame: HTMLIFrameElement | undefined;

/** The frame stays until the next page: a phone's browser reads it after `print` has returned. */
export function sendToPrinter(html: string, title: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  Object.assign(page, { srcdoc: html, title, inert: true });
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  return new Promise((resolve) => {
    page.onload = () => resolve(page.contentWindow?.print());
    document.body.append(page);
  });
}
