import escapeHtml from 'escape-html';

/** Markup that `html` produced, and that it therefore inserts without escaping. */
export class Markup {
  constructor(readonly source: string) {}
}

type Content = string | Markup | Content[] | false | undefined;

function renderContent(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return content ? escapeHtml(content) : '';
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  return new Markup(String.raw({ raw: literals }, ...contents.map(renderContent)));
}
