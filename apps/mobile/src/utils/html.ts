class Markup {
  constructor(readonly text: string) {}
}

type Part = string | number | Markup | Part[] | null | undefined | false;

function render(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === false ? '' : String(part ?? '').replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template whose values are escaped, unless they are themselves made by it. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Markup =>
  new Markup(strings.map((text, index) => text + render(parts[index])).join(''));

const STYLE = `
  body { font: 14px/1.4 system-ui, sans-serif; color: #111; margin: 16px auto; max-width: 640px }
  h1 { font-size: 20px; margin: 0 } h2 { font-size: 15px; margin: 16px 0 4px }
  table { width: 100%; border-collapse: collapse; margin: 8px 0 }
  td { padding: 4px 0; border-bottom: 1px solid #ddd; overflow-wrap: anywhere }
  td:last-child { text-align: right; white-space: nowrap }
  small { color: #555 }`;

/** A page for printing or a PDF. */
export const printedPage = (title: string, body: Markup): string =>
  `<!doctype html><meta charset="utf-8"><title>${render(title)}</title><style>${STYLE}</style>${body.text}`;
