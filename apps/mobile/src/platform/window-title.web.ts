let usual: string | null = null;

/** Null brings back the page's own. */
export function setWindowTitle(title: string | null): void {
  // Setting `document.title` would replace this node, which has the page's styles checked again.
  const words = document.head.querySelector('title')!.firstChild as Text;
  usual ??= words.data;
  if (words.data !== (title ?? usual)) words.data = title ?? usual;
}
