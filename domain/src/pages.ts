// How the server and the web build meet to write a page. The build knows the screens. The server
// lends it the API as a stranger sees it, so nothing private can get into a page.

export interface PageSource {
  now: number;
  /** A path after `/api`. Undefined if it is refused, or too slow to hold a page for. */
  json<Answer>(path: string): Promise<Answer | undefined>;
  /** The same for a picture, as a `data:` address. */
  picture(path: string): Promise<string | undefined>;
}

export type RenderPage = (href: string, source: PageSource) => Promise<string>;
