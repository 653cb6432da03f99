import type { MessageSource } from '@/types/event';
import { create } from 'zustand';
import { createId } from '@/lib/database/create-id';
import { MAX_MESSAGE_LENGTH } from '@/types/message';

/** A text field is slow with a huge text. This is well over the limit, so a text that is cut to it is still refused. */
export const MAX_REVIEW_TEXT_LENGTH = 2 * MAX_MESSAGE_LENGTH;

export type MessageReview = {
  id: string;
  text: string;
  source: MessageSource;
  /** Null if the text came from outside the app, so that the user has to choose among several panels. */
  panelId: string | null;
  /** Defaults to the time at which the user adds the text. */
  at?: number;
};

type MessageEdits = Partial<Pick<MessageReview, 'text' | 'panelId' | 'at'>>;

type MessageReviewState = {
  /** The texts that wait for the paste sheet, oldest first. */
  queue: MessageReview[];
  /** The user's changes to the oldest text. They are kept here because the app lock unmounts the sheet. */
  edits: MessageEdits;
};

export const useMessageReviewStore = create<MessageReviewState>(() => ({ queue: [], edits: {} }));

export function enqueueMessageReview(message: Omit<MessageReview, 'id'>): void {
  const { queue } = useMessageReviewStore.getState();
  // The sheet covers every paste button, so a second pasted text can only come from a double tap.
  if (message.source === 'paste' && queue.some(({ source }) => source === 'paste')) {
    return;
  }
  const review = { ...message, id: createId(), text: message.text.slice(0, MAX_REVIEW_TEXT_LENGTH) };
  useMessageReviewStore.setState({ queue: [...queue, review] });
}

export function editMessageReview(changes: MessageEdits): void {
  useMessageReviewStore.setState(({ queue, edits }) => ({ edits: queue.length > 0 ? { ...edits, ...changes } : {} }));
}

/** Ignores a `reviewId` that is already closed, as when the user closes the sheet while its text is being added. */
export function closeMessageReview(reviewId: string): void {
  useMessageReviewStore.setState(state => state.queue[0]?.id === reviewId ? { queue: state.queue.slice(1), edits: {} } : state);
}
