import { Parser } from 'htmlparser2';

const MAX_TITLE_LENGTH = 150;
const MAX_DESCRIPTION_LENGTH = 300;
/** The parser's cost for each tag grows with the nesting depth, so the number of tags is capped. */
const MAX_TAG_COUNT = 2000;

export interface PageMetadata {
  title: string | null;
  description: string | null;
  /** As written in the page, so it may be relative. */
  imageUrl: string | null;
}

function shortenText(text: string | undefined, maxLength: number): string | null {
  return text?.replace(/\s+/g, ' ').trim().slice(0, maxLength) || null;
}

/** Reads Open Graph tags, then Twitter's, then the plain title and description. */
export function readPageMetadata(html: string): PageMetadata {
  const metaContents = new Map<string, string>();
  let documentTitle = '';
  let isInTitle = false;
  let tagCount = 0;

  const parser = new Parser({
    onopentag(tagName, { property, name, content }) {
      if (++tagCount > MAX_TAG_COUNT) parser.pause();
      isInTitle = tagName === 'title' && documentTitle === '';
      const key = (property ?? name)?.toLowerCase();
      if (tagName === 'meta' && key && content && !metaContents.has(key)) {
        metaContents.set(key, content);
      }
    },
    ontext(text) {
      if (isInTitle) documentTitle += text;
    },
    onclosetag() {
      isInTitle = false;
    },
  });
  parser.end(html);

  function findSocialTag(name: string): string | undefined {
    return metaContents.get(`og:${name}`) ?? metaContents.get(`twitter:${name}`);
  }
  const description = findSocialTag('description') ?? metaContents.get('description');
  return {
    title: shortenText(findSocialTag('title') ?? documentTitle, MAX_TITLE_LENGTH),
    description: shortenText(description, MAX_DESCRIPTION_LENGTH),
    imageUrl: findSocialTag('image') ?? null,
  };
}
