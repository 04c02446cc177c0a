packages:
  - apps/*
  - packages/*

savePrefix: ''

# No dependency needs its install script, and Prisma's would download an engine that we never use.
ignoreScripts: true
