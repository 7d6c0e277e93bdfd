import type { Passage } from '../../protocol/anchor';
import type { TextIndex, TextSpan } from '../anchoring/textIndex';

/** The text of a document at one moment. Spans refer to `index.text`. */
export interface TextSnapshot {
  /** The same object for as long as the text is the same, since matches are cached by it. */
  index: TextIndex;
  /** Returns ranges for the part of `span` that is rendered now, which may be none of it. */
  getRanges(span: TextSpan): Range[];
  /** Resolves once `span` is rendered and in view. */
  scrollToSpan(span: TextSpan): void | Promise<void>;
  /** Returns `span` as it would be quoted. */
  readText(span: TextSpan): string;
  /** Returns the offset at which the view starts, where a new search begins. The default is 0. */
  getReadingOffset?(): number;
}

/** What highlights and find need from a web page or a PDF. */
export interface TextDocument {
  /** The snapshot may be limited to the surroundings of `passage`, if one is given. */
  getSnapshot(passage?: Passage): Promise<TextSnapshot>;
  /**
   * Calls `listener` after the text or its rendered part has changed. The listener resolves when it
   * has caught up, so that a document can limit the share of time that it takes.
   */
  subscribe(listener: () => Promise<void>): () => void;
  /** Whether scripts may add text after the document has loaded. */
  isDynamic?: boolean;
}
