/** Whose notification it is. Events go only to that topic's subscribers. */
export type Topic = 'reminder' | 'focus';

export interface NoticeAction {
  id: string;
  label: string;
}

export interface Notice {
  /** Showing or scheduling the same id again replaces the notification. */
  id: string;
  topic: Topic;
  title: string;
  body: string;
  /** Android's channel. Its name is shown in the system's settings. */
  channel: { id: string; name: string; silent?: boolean };
  /** Comes back with each event. */
  data?: Record<string, string>;
  /** Buttons, which act without opening the app. */
  actions?: readonly NoticeAction[];
}

export interface NoticeRef {
  id: string;
  data: Record<string, string>;
}

export interface NoticeEvent extends NoticeRef {
  type: 'delivered' | 'press' | 'action';
  actionId?: string;
}

export interface NotificationAccess {
  permission: 'granted' | 'denied' | 'unasked' | 'unsupported';
  /** False where Android may deliver late, because exact alarms are denied. */
  exact: boolean;
}

type Handler = (event: NoticeEvent) => void | Promise<void>;

const handlers = new Map<Handler, Topic>();

export function subscribe(topic: Topic, handler: Handler): () => void {
  handlers.set(handler, topic);
  return () => void handlers.delete(handler);
}

/** Settles when every subscriber has, since a phone ends a background task then. */
export async function route(event: NoticeEvent): Promise<void> {
  const wanted = [...handlers].filter(([, topic]) => topic === event.data.topic);
  await Promise.all(wanted.map(([handler]) => handler(event)));
}

export const dataOf = ({ data, topic }: Notice): Record<string, string> => ({ ...data, topic });
