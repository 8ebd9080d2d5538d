import type { Timestamp } from '../calendar/calendarDate';

/** The fields that a user enters or imports. */
export interface WishlistItemFields {
  name: string;
  variety: string | null;
  note: string | null;
}

export interface WishlistItem extends WishlistItemFields {
  id: string;
  createdAt: Timestamp;
}
