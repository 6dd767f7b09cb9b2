import { defineFixture, removeRows } from './fixtures';

type Subscriber = { topic: string; controller: ReadableStreamDefaultController<Uint8Array> };

const subscribers = defineFixture<Subscriber>(() => []);

function sendEvent({ controller }: Subscriber, name: string, data: object): void {
  controller.enqueue(new TextEncoder().encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`));
}

/** Returns the response of a stream route: `ready`, then the events of `topic`. */
export function createEventStream(topic: string): Response {
  let subscriber: Subscriber;
  const body = new ReadableStream<Uint8Array>({
    start(controller) {
      subscriber = { topic, controller };
      subscribers.push(subscriber);
      sendEvent(subscriber, 'ready', {});
    },
    cancel: () => removeRows(subscribers, (other) => other === subscriber),
  });
  return new Response(body, { headers: { 'Content-Type': 'text/event-stream' } });
}

export function publishEvent(topic: string, name: string, data: Record<string, string> = {}): void {
  for (const subscriber of subscribers) {
    if (subscriber.topic === topic) sendEvent(subscriber, name, data);
  }
}
