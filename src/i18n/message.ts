/** The text of a banner, dialog or empty state. */
export interface Message {
  title: string;
  detail: string;
}
