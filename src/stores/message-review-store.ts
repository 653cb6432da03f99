import type { MessageSource } from '@/types/event';
import { create } from 'zustand';
import { createId } from '@/lib/database/create-id';

export type MessageReview = {
  id: string;
  text: string;
  source: MessageSource;
  /** Null if the text came from outside the app, so that the user has to choose among several panels. */
  panelId: string | null;
};

/** The texts that wait for the paste sheet, oldest first. */
export const useMessageReviewStore = create<{ queue: MessageReview[] }>(() => ({ queue: [] }));

export function enqueueMessageReview(review: Omit<MessageReview, 'id'>): void {
  useMessageReviewStore.setState(({ queue }) => ({ queue: [...queue, { ...review, id: createId() }] }));
}

export function closeMessageReview(reviewId: string): void {
  useMessageReviewStore.setState(({ queue }) => ({ queue: queue.filter(review => review.id !== reviewId) }));
}
