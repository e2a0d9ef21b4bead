let usual: string | null = null;

export function setWindowTitle(title: string | null): void {
  if (title === null && usual === null) return;
  usual ??= document.title;
  document.title = title ?? usual;
  if (title === null) usual = null;
}
