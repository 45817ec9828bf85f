/** HTML that is safe to embed. Only the `html` tag creates it, so all typed text is escaped. */
export interface Markup {
  readonly source: string;
}

/** Null and false render nothing. */
type Content = Markup | string | number | null | false | Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderContent(content: Content): string {
  if (content === null || content === false) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated value that is not `Markup`. */
export function html(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map((literal, index) => literal + renderContent(contents[index] ?? null));
  return { source: parts.join('') };
}
