export const notifications = {
  says: {
    event_live: 'Live now: %{subject}',
    event_withdrawn: 'Ended early: %{subject}',
    card_spent: 'Redeemed with your card: %{subject}',
    promotion: '%{subject}',
  },
  new: 'New',
  empty: 'Nothing yet',
  emptyHint: 'Events and offers appear here from shops where you have points, and from your favourites.',
  discover: 'Find shops',
  offer: 'Slots go fast. Your phone can tell you when an event starts at one of your shops.',
  allow: 'Allow notifications',
};
