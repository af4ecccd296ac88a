import { AnnouncementCard } from '../../components/messages';
import { useMessageChanges, useOpenAnnouncements } from '../../hooks/messages';

/** For a home screen: each announcement stays until it is acknowledged. */
export function AnnouncementCards() {
  const changes = useMessageChanges();

  return useOpenAnnouncements().map((message) => (
    <AnnouncementCard
      key={message.id}
      message={message}
      onAcknowledge={() => changes.acknowledge(message)}
    />
  ));
}
