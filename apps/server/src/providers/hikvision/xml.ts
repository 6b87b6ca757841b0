/** The text of the first element of this name. Some firmware leaves "&" unescaped, which an XML parser refuses. */
export const textOf = (xml: string, name: string): string | undefined =>
  new RegExp(`<${name}>([^<\\0]{1,120})</${name}>`).exec(xml)?.[1]?.trim() || undefined;
