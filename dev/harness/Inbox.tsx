import { useEffect, useState } from 'react';
import {
  fetchInbox,
  findAppLink,
  type InboxMessage,
} from '../environment/harnessApi';
import { ControlButton } from './controls';
import type { HarnessDevice } from './HarnessDevice';

const POLL_INTERVAL_MS = 2000;

export function Inbox({ devices }: { devices: HarnessDevice[] }) {
  const [messages, setMessages] = useState<InboxMessage[]>();
  useEffect(() => {
    const refreshMessages = () => void fetchInbox().then(setMessages);
    const intervalId = setInterval(refreshMessages, POLL_INTERVAL_MS);
    refreshMessages();
    return () => clearInterval(intervalId);
  }, []);

  if (messages?.length === 0) {
    return <p>No mail yet. Invitations and password resets arrive here.</p>;
  }
  return messages
    ?.map((message, index) => (
      <MessageCard key={index} message={message} devices={devices} />
    ))
    .reverse();
}

function MessageCard({
  message,
  devices,
}: {
  message: InboxMessage;
  devices: HarnessDevice[];
}) {
  const appLink = findAppLink(message);
  return (
    <article className="control-group" aria-label={`Mail to ${message.to}`}>
      <strong>{message.subject}</strong>
      <small>To {message.to}</small>
      <p className="message-text">{message.text.trim()}</p>
      {appLink && (
        <div className="button-grid">
          {devices.map(({ name, simulator }) => (
            <ControlButton
              key={name}
              icon="open-in-app"
              label={`Open on ${name}`}
              onClick={() => simulator.openLink(appLink)}
            />
          ))}
        </div>
      )}
    </article>
  );
}
