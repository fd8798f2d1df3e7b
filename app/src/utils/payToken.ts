/** A pay link's secret. A chat app may take the punctuation after a link as a part of it. */
export const payTokenIn = (link: string) => /#([\w-]+)/.exec(link)?.[1];
