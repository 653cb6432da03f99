import type { Term } from './terms';

export type PhraseTrie = { children: Map<string, PhraseTrie>; term?: Term };

/** A token, or the term that an earlier stage put in its place. */
export type Segment = string | Term;

export function createTrie(): PhraseTrie {
  return { children: new Map() };
}

/** Returns the node at the path `tokens` below `trie`, and creates it if it is missing. */
export function insertPath(trie: PhraseTrie, tokens: string[]): PhraseTrie {
  let node = trie;
  for (const token of tokens) {
    const child = node.children.get(token) ?? createTrie();
    node.children.set(token, child);
    node = child;
  }
  return node;
}

function findLongestPhrase(trie: PhraseTrie, segments: Segment[], startIndex: number): { term: Term; endIndex: number } | null {
  let longestPhrase = null;
  let node: PhraseTrie | undefined = trie;
  for (let index = startIndex; node; index += 1) {
    const segment = segments[index];
    node = typeof segment === 'string' ? node.children.get(segment) : undefined;
    if (node?.term) {
      longestPhrase = { term: node.term, endIndex: index + 1 };
    }
  }
  return longestPhrase;
}

/** Replaces each phrase of `trie` with its term, from left to right and longest first. */
export function replacePhrases(segments: Segment[], trie: PhraseTrie): Segment[] {
  const result: Segment[] = [];
  let nextIndex = 0;
  segments.forEach((segment, index) => {
    if (index === nextIndex) {
      const phrase = findLongestPhrase(trie, segments, index);
      result.push(phrase?.term ?? segment);
      nextIndex = phrase?.endIndex ?? index + 1;
    }
  });
  return result;
}
