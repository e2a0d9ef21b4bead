export { fetchEventStream as eventStream } from '@focus/core/ai/fetch-event-stream';
