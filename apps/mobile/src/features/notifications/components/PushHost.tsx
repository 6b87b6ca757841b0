import { useEffect, useRef } from 'react';
import { i18n } from '@/services/i18n';
import { refreshQueries } from '@/services/queries';
import { useSession } from '@/services/session';
import { till } from '@/services/till';
import { useLatestNews } from '../hooks/useFeed';
import { rememberTap } from '../hooks/useOpenTapped';
import { newsHref, newsText } from '../news';
import { pushChannel } from '../push/channel';

// The tray is a courtesy: where the system refuses it, the feed and the bell still have the news.
const doWithout = () => undefined;

function FeedWatcher() {
  const items = useLatestNews({ polls: true })?.items;
  const known = useRef<Set<string>>(undefined);

  useEffect(() => {
    pushChannel.register(i18n.t('notifications.title')).catch(doWithout);
    const stop = pushChannel.onMessage(rememberTap);
    return () => {
      stop();
      rememberTap(undefined);
      pushChannel.clear().catch(doWithout);
    };
  }, []);

  useEffect(() => {
    if (!items) return;
    // What was waiting at the start is for the bell to count, not for a flood of alerts.
    const before = known.current;
    const fresh = before ? items.filter(({ id }) => !before.has(id)) : [];
    known.current = new Set(items.map(({ id }) => id));
    if (fresh.length === 0) return;

    void Promise.all([till.refresh(), refreshQueries()]);
    for (const news of fresh.filter(({ read }) => !read).reverse()) {
      pushChannel.show({ id: news.id, text: newsText(news), href: newsHref(news) }).catch(doWithout);
    }
  }, [items]);

  return null;
}

/** Turns the feed of whoever holds the phone into notifications of the system, also behind the PIN pad. */
export function PushHost() {
  const userId = useSession(({ stage, user }) => (stage === 'ready' || stage === 'locked') && user?.id);
  return userId ? <FeedWatcher key={userId} /> : null;
}
