import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';

const OWN_LINK = /^(?:cityguide:\/\/|\/(?![/\\]))(.*)$/i;

export type Link = { kind: 'web' | 'phone'; url: string } | { kind: 'own'; path: string };

/** What an editor's link opens. Anything but https, tel and our own links opens nothing. */
export function classifyLink(url: string): Link | null {
  if (/^https:\/\//i.test(url)) return { kind: 'web', url };
  if (/^tel:/i.test(url)) return { kind: 'phone', url };
  const own = OWN_LINK.exec(url);
  return own ? { kind: 'own', path: `/${own[1]}` } : null;
}

/** The one dialect of formatted text, for the app and the editors' preview. Raw HTML stays text. */
export function createMarkdown(): MarkdownIt {
  const markdown = new MarkdownIt({ html: false, breaks: true }).use(cjkFriendly);
  markdown.validateLink = (url) => classifyLink(url) !== null;
  return markdown;
}
