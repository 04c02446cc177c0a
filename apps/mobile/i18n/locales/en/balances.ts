export const balances = {
 "title": "Your points",
 "empty": "Scan at any participating shop to start",
 "findShops": "Find shops nearby",
 "updated": "Last updated: %{when}",
 "closed": "This shop has closed",
 "noRewards": "No rewards for your tier yet",
 "rewardsReady": {
  "one": "%{count} reward ready",
  "other": "%{count} rewards ready"
 },
 "id": {
  "qr": "Your QR code",
  "enlarge": "Show the QR code full screen",
  "print": "Print card",
  "toNextTier": "%{visits} more to %{tier}",
  "topTier": "Top tier"
 },
 "tiers": {
  "title": "How tiers work",
  "intro": "Visits to every shop count towards one tier, which multiplies the points you earn everywhere.",
  "fromStart": "From the start",
  "yours": "Your tier",
  "visitRule": "Scans at the same shop less than %{hours} hours apart all earn points, and count as one visit."
 },
 "search": {
  "open": "Search your shops",
  "close": "Close search",
  "none": "None of your shops match",
  "showAll": "Show all"
 },
 "sort": {
  "title": "Sort by",
  "recent": "Most recent",
  "nearest": "Nearest",
  "points": "Most points",
  "reward": "Closest to a reward",
  "noPosition": "Turn on location for this app to sort by distance."
 },
 "news": {
  "moved": "%{points} at %{shop}",
  "rewardReady": "%{reward} is ready",
  "newTier": "You reached %{tier}!",
  "newTierHint": "You now earn %{multiplier} points at every shop."
 },
 "history": {
  "title": "Points history",
  "balance": "Balance",
  "balanceAfter": "Balance afterwards: %{points}",
  "earned": "%{points} earned",
  "spent": "%{points} spent",
  "setAside": "%{points} set aside",
  "boost": "%{factor} boost",
  "award": "Purchase",
  "reward": "Reward",
  "redeemedAt": "Redeemed at %{branch}",
  "undone": "Award undone",
  "added": "Added by the shop",
  "removed": "Removed by the shop",
  "closing": "Account closed",
  "by": "by %{name}",
  "empty": "No points here yet",
  "emptyHint": "The first scan at the counter starts this history."
 },
 "adjust": {
  "title": "Adjust points",
  "points": "Points",
  "pointsHint": "Use a minus sign to remove points.",
  "reason": "Reason",
  "reasonHint": "The customer sees this in their history.",
  "saved": "The balance is now %{points}",
  "alreadySaved": "Your first attempt was saved after all. Close this form and check the history."
 }
};
