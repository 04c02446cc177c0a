packages:
  - apps/*
  - packages/*

savePrefix: ''

# No dependency needs its install script, and Prisma's would download an engine that we never use.
ignoreScripts: true
overrides:
  # The persisters each pin an older core, whose QueryClient is another type than react-query's.
  '@tanstack/query-core': 5.109.1
  '@tanstack/query-persist-client-core': 5.109.0
  # npm reads the root package.json too (`npm install`, `npm pack`, git installs) and cannot parse `workspace:`.
  '@loyalty/shared': workspace:*
