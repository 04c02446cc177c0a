FROM node:20-bookworm-slim AS build
WORKDIR /source
COPY . .
# The image holds what the npm package holds, with the dependency versions of the lockfile.
RUN npm pack --pack-destination /tmp \
  && mkdir /app \
  && tar -xzf /tmp/universal-loyalty-rewards-*.tgz -C /app --strip-components=1 \
  && npx --yes "$(node -p "require('./package.json').packageManager")" \
    --filter universal-loyalty-rewards deploy --prod --legacy /tmp/deployed \
  && mv /tmp/deployed/node_modules /app/

FROM node:20-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app
COPY --from=build /app .
USER node
EXPOSE 3000
HEALTHCHECK --interval=15s --timeout=5s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/api/v1/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["node", "bin/loyalty-rewards.js"]
