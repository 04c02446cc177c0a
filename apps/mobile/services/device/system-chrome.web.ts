import type { Chrome } from './system-chrome';

export function matchSystemChrome({ theme, language }: Chrome): void {
  const page = document.documentElement;
  page.lang = language;
  page.dir = theme.direction;
  page.style.colorScheme = theme.scheme;
  page.style.backgroundColor = theme.colors.page;
}
